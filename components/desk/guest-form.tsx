import { useFormikContext } from "formik";
import { type ReactNode, useEffect, useState } from "react";
import type { z } from "zod";

import { type DeskTaps, useTapGate } from "@/hooks/use-desk-taps";
import { useMoney } from "@/hooks/use-money";
import { useWorkplace } from "@/hooks/use-phone";
import type { TopUp } from "@/lib/desk/card-money";

import { EventStatusBanner } from "../organise/event-status";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { Form, SubmitButton } from "../ui/form/form";
import { Screen, type ScreenProps } from "../ui/screen";
import { LastCard } from "./last-card";
import { ReaderNotice } from "./reader-notice";
import { TapButton } from "./tap-button";
import { WithheldNotice } from "./withheld-notice";

type Fields = Record<string, string>;

interface GuestFormProps<Wanted> extends Pick<ScreenProps, "title" | "leave" | "actions"> {
  schema: z.ZodType<Wanted>;
  /** The fields that are emptied for the next guest. The method stays. */
  blank: Fields;
  submitLabel: string;
  lastTitle: string;
  taps: DeskTaps;
  job(wanted: Wanted): void;
  children(disabled: boolean): ReactNode;
}

/** Serves one guest after another: the fields, their payment, then the tap. A declined tap leaves what was typed. */
export function GuestForm<Wanted extends TopUp>(props: GuestFormProps<Wanted>): ReactNode {
  const { schema, blank, submitLabel, lastTitle, taps, job, children, ...screen } = props;
  const money = useMoney();
  const closed = useWorkplace().event.status === "closed";
  const gate = useTapGate();
  const disabled = closed || gate.disabled || gate.needsConnection;
  const [unpaid, setUnpaid] = useState<Wanted | null>(null);
  const [taken, setTaken] = useState<Wanted | null>(null);
  const [next, setNext] = useState<Fields | null>(null);

  function serve(wanted: Wanted): void {
    setTaken(wanted.amount_minor > 0 ? wanted : null);
    taps.start(
      () => job(wanted),
      () => {
        setTaken(null);
        setNext({ ...blank, method: wanted.method });
      },
    );
  }

  return (
    <Form
      schema={schema}
      initialValues={{ ...blank, method: "cash" }}
      onSubmit={(wanted) => (wanted.amount_minor > 0 ? setUnpaid : serve)(wanted)}
    >
      <Screen
        {...screen}
        width="form"
        contentClassName="gap-4"
        footer={<SubmitButton icon="contactless-payment" label={submitLabel} {...gate} disabled={disabled} />}
      >
        {gate.needsConnection && (
          <Banner
            tone="muted"
            icon="cloud-off-outline"
            title="Needs connection"
            message="The desk checks each card with the server. Tills keep selling without it."
          />
        )}
        {closed ? <EventStatusBanner /> : <ReaderNotice />}
        {taken && (
          <Banner
            tone="warning"
            title={`${money(taken.amount_minor)} was paid, and no top-up is recorded`}
            message="Try again without taking the money twice, or give it back."
            action={
              <>
                <TapButton size="small" label="Tap again" onPress={() => serve(taken)} />
                <Button size="small" variant="secondary" label="Dismiss" onPress={() => setTaken(null)} />
              </>
            }
          />
        )}
        <WithheldNotice taps={taps} />
        {children(disabled)}
        <LastCard title={lastTitle} taps={taps} />
      </Screen>
      {unpaid && (
        <ConfirmDialog
          title={`Take ${money(unpaid.amount_minor)} ${unpaid.method === "cash" ? "in cash" : "on the terminal"}`}
          message="Take the guest's payment first. Then tap their card."
          confirmLabel="Paid, tap card"
          needsConnection={gate.needsConnection}
          onConfirm={() => serve(unpaid)}
          onClose={() => setUnpaid(null)}
        />
      )}
      {next && <NextGuest values={next} />}
    </Form>
  );
}

function NextGuest({ values }: { values: Fields }): null {
  const { resetForm } = useFormikContext<Fields>();
  useEffect(() => resetForm({ values }), [resetForm, values]);
  return null;
}
