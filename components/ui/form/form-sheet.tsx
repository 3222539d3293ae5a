import { type FormikValues, useFormikContext } from "formik";
import { type ReactNode, useState } from "react";

import { Sheet, type SheetProps } from "../sheet";
import { DiscardDialog } from "./discard-dialog";
import { Form, type FormProps, SubmitButton } from "./form";
import type { SubmitProps } from "./form-screen";

type GuardedSheetProps = Omit<SheetProps, "footer"> & SubmitProps;

/** A form of a field or two in a bottom sheet. It closes once `onSubmit` has succeeded, and opens afresh. */
export function FormSheet<Values extends FormikValues, Output>(
  props: FormProps<Values, Output> & GuardedSheetProps,
): ReactNode {
  const { visible = true, schema, initialValues, onSubmit, ...sheet } = props;

  async function saveAndClose(output: Output): Promise<void> {
    await onSubmit(output);
    sheet.onClose();
  }

  if (!visible) return null;
  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={saveAndClose}>
      <GuardedSheet {...sheet} />
    </Form>
  );
}

function GuardedSheet({
  submitLabel,
  needsConnection,
  onClose,
  children,
  ...sheet
}: GuardedSheetProps): ReactNode {
  const { dirty } = useFormikContext();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      {...sheet}
      onClose={dirty ? () => setAsking(true) : onClose}
      footer={<SubmitButton label={submitLabel} needsConnection={needsConnection} />}
    >
      {children}
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
