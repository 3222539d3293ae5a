import { data as currencies } from "currency-codes";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { useOnline, usePhone } from "@/hooks/use-phone";
import { limits } from "@/shared/limits";
import { newEvent } from "@/shared/schemas/events";

import { Card } from "../ui/card";
import { dayOf } from "../ui/form/day";
import { DateField, PickerField, SwitchField, TextField } from "../ui/form/fields";
import { FormScreen } from "../ui/form/form-screen";
import { goBack } from "../ui/screen";
import { toastError } from "../ui/toast";

const currencyOptions = currencies
  // ISO 4217 files metals and test codes under countries named "ZZ…".
  .filter(({ countries }) => !/^zz/i.test(countries[0]))
  .map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

function dayAt(edge: (day: Date) => Date): z.ZodType<string, string> {
  return z.iso.date("must be a whole date").transform((day) => edge(parseISO(day)).toISOString());
}

const schema = z
  .object({ ...newEvent.shape, starts_at: dayAt(startOfDay), ends_at: dayAt(endOfDay) })
  .transform((event): z.input<typeof newEvent> => event)
  .pipe(newEvent);

export function NewEvent(): ReactNode {
  const { api, session } = usePhone();
  const online = useOnline();
  const [today] = useState(() => dayOf(new Date()));

  async function create(details: z.output<typeof schema>): Promise<void> {
    const event = await api("createEvent", details);
    try {
      await session.refreshEvents();
      await session.enter(event.id, "admin", null);
    } catch (error) {
      // The event exists, so staying on the form would invite a second one.
      toastError(error);
      goBack();
    }
  }

  return (
    <FormScreen
      title="New event"
      submitLabel="Create event"
      needsConnection={!online}
      schema={schema}
      initialValues={{ name: "", currency: "EUR", starts_at: today, ends_at: today, practice: false }}
      onSubmit={create}
    >
      <TextField name="name" label="Name" autoCapitalize="words" maxLength={limits.name_length} />
      <PickerField
        name="currency"
        label="Currency"
        hint="It can't be changed later."
        options={currencyOptions}
      />
      <DateField name="starts_at" label="Start date" />
      <DateField name="ends_at" label="End date" hint="Dates never stop a sale. Closing the event does." />
      <Card className="py-3">
        <SwitchField
          name="practice"
          label="Practice event"
          hint="For training. It uses on-screen wristbands in place of real ones."
        />
      </Card>
    </FormScreen>
  );
}
