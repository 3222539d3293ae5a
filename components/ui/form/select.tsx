import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";

import { useColors } from "@/hooks/use-colors";

import { Button } from "../button";
import { cn } from "../cn";
import type { Option } from "../options";
import { Sheet } from "../sheet";
import { FieldFrame, type FrameProps, inputClass } from "./field-frame";
import { Opener } from "./opener";

interface SelectProps<Value extends string> extends FrameProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

/** The system's picker: a menu on Android and in a browser, a wheel in a sheet on iOS. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...frame
}: SelectProps<Value>): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const picker = (
    <Picker
      aria-label={frame.label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.foreground }}
      style={{
        minHeight: 50,
        fontSize: 16,
        borderRadius: 12,
        color: colors.foreground,
        backgroundColor: colors.surface,
      }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return (
      <FieldFrame {...frame}>
        <View className={cn(inputClass(frame.error), "justify-center px-2.5 android:px-1")}>{picker}</View>
      </FieldFrame>
    );
  }
  const shown = options.find((option) => option.value === value)?.label ?? "";
  return (
    <FieldFrame {...frame}>
      <Opener
        {...frame}
        shown={shown}
        disabled={disabled}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={frame.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        {picker}
      </Sheet>
    </FieldFrame>
  );
}
