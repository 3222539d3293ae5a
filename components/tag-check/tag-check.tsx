import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useReaderState } from "@/hooks/use-desk-taps";
import { usePhone, useWorkplace } from "@/hooks/use-phone";
import { useHeldReader } from "@/hooks/use-tap";
import { paymentTimes, tagCheckPlan, type TagCheckState } from "@/lib/tag-check/state";
import { createTagCheck } from "@/lib/tag-check/tag-check";

import { ReaderNotice } from "../desk/reader-notice";
import { PracticeButton } from "../practice/practice-button";
import { WristbandTray } from "../practice/wristband-tray";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { Text } from "../ui/text";
import { Tile } from "../ui/tile";
import { toastError } from "../ui/toast";

const verdicts = {
  passed: { tone: "success", title: "This tag passed" },
  failed: { tone: "error", title: "This tag failed" },
  refused: { tone: "error", title: "This tag can't be used" },
  stopped: { tone: "muted", title: "Check stopped" },
} as const;

export function TagCheckScreen(): ReactNode {
  const { reader, ports } = usePhone();
  const { practice } = useWorkplace().event;
  const [check] = useState(() => createTagCheck({ reader: reader(), ...ports }));
  const state = useStore(check.state);
  const ready = useReaderState() === "ready";
  useHeldReader();
  useEffect(() => () => void check.pause(), [check]);

  const { stage, verdict, paused, tag_in_use } = state;
  const running = stage !== "idle" && stage !== "done";
  // Each of these lasts as long as the check, and its button must stay free for Stop.
  function run(step: () => Promise<void>): () => void {
    return () => void step().catch(toastError);
  }

  const footer = running ? (
    <>
      {paused && <Button label="Carry on" disabled={!ready} onPress={run(check.start)} />}
      <Button
        variant="secondary"
        label={stage === "restoring" ? "Give up on this tag" : "Stop"}
        onPress={run(check.cancel)}
      />
    </>
  ) : (
    <>
      <Button label={verdict ? "Check another tag" : "Start"} disabled={!ready} onPress={run(check.start)} />
      <Button
        variant="quiet"
        label="Return a checked tag to blank"
        disabled={!ready}
        onPress={run(check.free)}
      />
    </>
  );

  return (
    <Screen
      title="Tag check"
      leave="back"
      width="form"
      actions={!running && <PracticeButton />}
      footer={footer}
    >
      <ReaderNotice />
      {stage === "idle" && (
        <EmptyState
          icon="nfc-search-variant"
          title="Try one tag before you buy thousands"
          message={`This names a spare tag's chip, times ${tagCheckPlan.timed_payments} payments on this phone and has you snatch the tag away ${tagCheckPlan.pull_aways} times. Then it returns the tag to blank. Nothing reaches your event's books.`}
        />
      )}
      {running && (
        <View role="status" aria-live="polite" className="items-center gap-3 py-2">
          <Tile large icon={paused ? "pause" : "contactless-payment"} tone={paused ? "muted" : "primary"} />
          <Text variant="heading" className="text-center">
            {paused ? "Stopped listening" : state.prompt}
          </Text>
        </View>
      )}
      {stage === "done" && verdict && <Banner {...verdicts[verdict.kind]} message={verdict.message} />}
      {stage === "done" && tag_in_use && (
        <Banner
          tone="warning"
          title="The tag is not blank yet"
          message="Return it to blank here, or link it to a guest, which wipes it first."
        />
      )}
      {state.chip_name && <Measurements state={state} />}
      {running && practice && <WristbandTray />}
    </Screen>
  );
}

function Measurements({ state }: { state: TagCheckState }): ReactNode {
  const { chip_name, payments_ms, pull_aways, survived, tag_in_use } = state;
  const times = paymentTimes(payments_ms);
  return (
    <Card className="gap-2">
      <Fact label="Chip" value={chip_name ?? ""} />
      <Fact label="Payments timed" value={`${payments_ms.length} of ${tagCheckPlan.timed_payments}`} />
      {times && <Fact label="Typical payment" value={`${times.median_ms} ms`} />}
      {times && <Fact label="Slowest payment" value={`${Math.round(times.slowest_ms)} ms`} />}
      <Fact label="Pull-aways survived" value={`${survived} of ${pull_aways}`} />
      <Fact label="Tag" value={tag_in_use ? "Linked for the check" : "Blank again"} />
    </Card>
  );
}
