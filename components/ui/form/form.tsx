import { FormikProvider, type FormikValues, setIn, useFormik, useFormikContext } from "formik";
import { type ReactNode, useRef } from "react";
import type { z } from "zod";

import { Banner } from "../banner";
import { Button, type ButtonProps } from "../button";
import { errorMessage } from "../error-message";

export interface FormProps<Values extends FormikValues, Output> {
  /** Checks the fields, and turns them into what `onSubmit` gets. An issue's path names its field. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** What it throws is shown above the submit button, and the fields keep what was typed. */
  onSubmit(output: Output): unknown;
  children: ReactNode;
}

/** Draws nothing itself. Fields read their values from it by name, and so does formik's `useFormikContext`. */
export function Form<Values extends FormikValues, Output>(props: FormProps<Values, Output>): ReactNode {
  const { schema, initialValues, onSubmit, children } = props;
  // Formik lets a second submit through, such as Enter and a press together.
  const saving = useRef<Promise<void> | null>(null);

  async function save(values: Values): Promise<void> {
    form.setStatus(undefined);
    try {
      await onSubmit(schema.parse(values));
      form.resetForm({ values });
    } catch (error) {
      form.setStatus(errorMessage(error));
    }
  }

  const form = useFormik<Values>({
    initialValues,
    validate: (values) =>
      (schema.safeParse(values).error?.issues ?? []).reduceRight(
        (errors, { path, message }) => setIn(errors, path.join("."), message),
        {},
      ),
    onSubmit: (values): Promise<void> =>
      (saving.current ??= save(values).finally(() => (saving.current = null))),
  });

  return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** The form's button, under the reason that the last save failed. */
export function SubmitButton(props: Omit<ButtonProps, "onPress" | "busy">): ReactNode {
  const { status, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {status ? <Banner tone="error" title={status} /> : null}
      <Button {...props} busy={isSubmitting} onPress={() => void submitForm()} />
    </>
  );
}
