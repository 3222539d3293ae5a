import { type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";

import { cn } from "../ui/cn";
import { FieldFrame } from "../ui/form/field-frame";
import { Text } from "../ui/text";

export const code_length = 6;

const label = "Sign-in code";

interface CodeBoxesProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One unseen input lies over the boxes, so that pasting, autofill and backspace work as they do in any field. */
export function CodeBoxes({ code, error, onChange }: CodeBoxesProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const caret = focused ? Math.min(code.length, code_length - 1) : null;
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: code_length }, (_, index) => (
            <View
              key={index}
              className={cn(
                "h-14 flex-1 items-center justify-center rounded-xl border bg-background",
                error ? "border-error" : "border-outline",
                index === caret && "border-2 border-primary",
              )}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(typed) => onChange(typed.replace(/\D/g, "").slice(0, code_length))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // iOS sends no touch to a view that is fully clear.
          className="absolute inset-0 text-[1rem] text-transparent opacity-[0.02] web:opacity-0"
        />
      </View>
    </FieldFrame>
  );
}
