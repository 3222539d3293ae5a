import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { z } from "zod";

import { usePhone } from "@/hooks/use-phone";
import { limits } from "@/shared/limits";
import { codeRequest } from "@/shared/schemas/auth";
import { text } from "@/shared/schemas/fields";

import { EmailField, TextField } from "../ui/form/fields";
import { Form, SubmitButton } from "../ui/form/form";
import { StepHeading } from "./step-heading";

const schema = codeRequest.extend({ server: text(limits.note_length) });

/** A browser's server is the one that served the page. */
const asksForServer = Platform.OS !== "web";

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const { session } = usePhone();

  async function send(typed: z.output<typeof schema>): Promise<void> {
    if (asksForServer) await session.setServer(typed.server);
    await session.requestCode(typed.email);
    onSent(typed.email);
  }

  return (
    <Form
      schema={schema}
      initialValues={{ email, server: session.state.getState().server_url }}
      onSubmit={send}
    >
      <StepHeading title="Sign in" message="We'll e-mail you a six-digit code." />
      {asksForServer && (
        <TextField
          name="server"
          label="Server address"
          hint="Your organiser has it."
          placeholder="pay.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <EmailField name="email" label="E-mail" placeholder="you@example.org" enterKeyHint="send" />
      <SubmitButton label="Send code" />
    </Form>
  );
}
