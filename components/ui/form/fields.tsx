import { type FormikValues, useField, useFormikContext } from "formik";
import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "@/hooks/use-colors";

import { cn } from "../cn";
import type { Option } from "../options";
import { SwitchRow } from "../switch-row";
import { DateInput } from "./date-input";
import { FieldFrame, type FrameProps, inputClass } from "./field-frame";
import { Select } from "./select";

interface FieldProps extends Omit<FrameProps, "error"> {
  name: string;
}

interface Binding<Value> extends FrameProps {
  value: Value;
  onChange(value: Value): void;
}

/**
 * Errors show from the first submit on. Shown at blur, they would move the button from under the thumb.
 * The shared rules read "must not be empty", so the label is put in front of those.
 */
export function useBinding<Value>({ name, label, hint }: FieldProps): Binding<Value> {
  const [{ value }, { error, touched }, { setValue }] = useField<Value>(name);
  const sentence = error && /^[a-z]/.test(error) ? `${label} ${error}` : error;
  return {
    label,
    hint,
    value,
    error: touched ? sentence : undefined,
    onChange: (next) => void setValue(next),
  };
}

/** A refused submit moves to the first field at fault, which may have scrolled out of view. */
function useFocusOnFault(name: string): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const { errors, values, submitCount, isSubmitting } = useFormikContext<FormikValues>();
  const answered = useRef(submitCount);
  useEffect(() => {
    if (isSubmitting || answered.current === submitCount) return;
    answered.current = submitCount;
    if (Object.keys(values).find((field) => field in errors) === name) input.current?.focus();
  }, [errors, isSubmitting, name, submitCount, values]);
  return input;
}

export type TextFieldProps = FieldProps & Omit<TextInputProps, "value" | "onChangeText">;

export function TextField({ name, label, hint, className, ...input }: TextFieldProps): ReactNode {
  const colors = useColors();
  const ref = useFocusOnFault(name);
  const { submitForm } = useFormikContext();
  const { value, onChange, ...frame } = useBinding<string>({ name, label, hint });
  return (
    <FieldFrame {...frame}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(frame.error)}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={input.multiline ? undefined : () => void submitForm()}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={cn(
          inputClass(frame.error),
          "web:outline-primary",
          input.multiline && "min-h-24 py-3",
          className,
        )}
        {...input}
      />
    </FieldFrame>
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField inputMode="email" autoCapitalize="none" autoComplete="email" autoCorrect={false} {...props} />
  );
}

type ChoiceProps = FieldProps & { options: readonly Option<string>[] };

export function PickerField({
  options,
  disabled,
  ...field
}: ChoiceProps & { disabled?: boolean }): ReactNode {
  return <Select {...useBinding<string>(field)} options={options} disabled={disabled} />;
}

export function DateField(field: FieldProps): ReactNode {
  return <DateInput {...useBinding<string>(field)} />;
}

export function SwitchField(field: FieldProps): ReactNode {
  return <SwitchRow {...useBinding<boolean>(field)} />;
}
