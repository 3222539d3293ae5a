import type { PushResult } from "@/shared/schemas/sync";

export type Refusal = Omit<Extract<PushResult, { outcome: "refused" }>, "id">;

/** What became of one uploaded record. */
export type Outcome = { outcome: "stored" | "duplicate" } | Refusal;

export const stored: Outcome = { outcome: "stored" };

export const duplicate: Outcome = { outcome: "duplicate" };

export function refused(code: Refusal["code"], message: string): Refusal {
  return { outcome: "refused", code, message };
}

export const idTaken = refused(409, "id: is already stored with other content");
