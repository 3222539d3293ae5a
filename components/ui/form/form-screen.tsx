import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type FormikValues, useFormikContext } from "formik";
import { type ReactNode, useState } from "react";

import { Screen } from "../screen";
import { DiscardDialog } from "./discard-dialog";
import { Form, type FormProps, SubmitButton } from "./form";

export interface SubmitProps {
  submitLabel: string;
  needsConnection?: boolean;
}

type FormScreenProps<Values extends FormikValues, Output> = FormProps<Values, Output> &
  SubmitProps & { title: string };

/** A full-screen form, with its button at the thumb. Leaving it is up to `onSubmit`: see `goBack`. */
export function FormScreen<Values extends FormikValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactNode {
  const {
    title,

    submitLabel,
    needsConnection,
    children,
    ...form
  } = props;
  return (
    <Form {...form}>
      <Screen
        title={title}
        leave="close"
        width="form"
        contentClassName="gap-4"
        footer={<SubmitButton label={submitLabel} needsConnection={needsConnection} />}
      >
        {children}
      </Screen>
      <LeaveGuard />
    </Form>
  );
}

/** Inside a `Form`, asks before the screen is left with changes that weren't saved. */
export function LeaveGuard(): ReactNode {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />
    )
  );
}
