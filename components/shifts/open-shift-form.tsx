import type { ReactNode } from "react";
import { z } from "zod";

import { usePhone } from "@/hooks/use-phone";
import { note } from "@/shared/schemas/fields";

import { TextField } from "../ui/form/fields";
import { Form, SubmitButton } from "../ui/form/form";

const schema = z.object({ note });

/** Stands where Charge will be, so that a shift opens in one press. */
export function OpenShiftForm(): ReactNode {
  const { shifts } = usePhone();
  return (
    <Form schema={schema} initialValues={{ note: "" }} onSubmit={(values) => shifts.open(values.note)}>
      <TextField name="note" label="Shift note" placeholder="Optional" returnKeyType="go" />
      <SubmitButton size="till" label="Open shift" />
    </Form>
  );
}
