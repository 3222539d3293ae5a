import DateTimePicker, { type DateTimePickerEvent } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useColors } from "@/hooks/use-colors";

import { Button } from "../button";
import { Sheet } from "../sheet";
import { type DateInputProps, dayOf } from "./day";
import { FieldFrame } from "./field-frame";
import { Opener } from "./opener";

export function DateInput({ value, onChange, ...frame }: DateInputProps): ReactNode {
  const colors = useColors();
  const [picked, setPicked] = useState<Date | null>(null);

  function finish(date: Date | undefined): void {
    setPicked(null);
    if (date) onChange(dayOf(date));
  }

  return (
    <FieldFrame {...frame}>
      <Opener
        {...frame}
        shown={value ? format(parseISO(value), "EEE d MMM yyyy") : "Choose a day"}
        icon="calendar-blank-outline"
        onPress={() => setPicked(value ? parseISO(value) : new Date())}
      />
      {picked && Platform.OS === "android" && (
        <DateTimePicker
          value={picked}
          onChange={({ type }: DateTimePickerEvent, date?: Date) => finish(type === "set" ? date : undefined)}
        />
      )}
      {picked && Platform.OS === "ios" && (
        <Sheet
          title={frame.label}
          onClose={() => finish(undefined)}
          footer={<Button label="Done" onPress={() => finish(picked)} />}
        >
          <DateTimePicker
            display="inline"
            value={picked}
            accentColor={colors.primary}
            style={{ alignSelf: "center" }}
            onChange={(_: DateTimePickerEvent, date?: Date) => setPicked(date ?? picked)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
