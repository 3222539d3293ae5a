import { messageOf } from "@/lib/message-of";

/** An error's message as a sentence of its own. */
export function errorMessage(error: unknown): string {
  const message = messageOf(error);
  return message.charAt(0).toUpperCase() + message.slice(1);
}
