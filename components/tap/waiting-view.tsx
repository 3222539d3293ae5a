import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import type { Tone } from "@/constants/theme";
import { useMoney } from "@/hooks/use-money";
import { usePhone, useWorkplace } from "@/hooks/use-phone";

import { WristbandTray } from "../practice/wristband-tray";
import { Button } from "../ui/button";
import { cn } from "../ui/cn";
import { Icon, type IconName } from "../ui/icon";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { fillClass, softClass } from "../ui/tones";
import { LargeAmount } from "./large-amount";
import { TapFrame, useSignal } from "./tap-frame";
import { jobNames, type WaitingState, waitingWords } from "./waiting-words";

/** The amount is at the top, since an iPhone's own NFC sheet covers the lower half of the screen. */
export function WaitingView({ state }: { state: WaitingState }): ReactNode {
  const { tapper, reader } = usePhone();
  const { practice } = useWorkplace().event;
  const money = useMoney();
  const { tone, icon, title, message, way_on } = waitingWords(state, useStore(reader().state));
  const { kind, amount_minor } = state.job;
  const failed = state.stage === "listening" && state.prompt !== "tap";
  useSignal(state, `${title}. ${message}`, failed ? "error" : null);

  const footer = (
    <>
      {way_on === "resume" && <Button size="till" label="Listen again" onPress={tapper.resume} />}
      {way_on === "settings" && (
        <Button icon="cog-outline" label="Open NFC settings" onPress={() => reader().openSettings()} />
      )}
      <Button
        variant="secondary"
        label={kind === "restore" ? "The card has gone" : "Cancel"}
        onPress={tapper.close}
      />
    </>
  );
  return (
    <TapFrame ground="bg-background" footer={footer}>
      <View className="items-center pt-2">
        <Text variant="heading" tone="muted" role="heading" aria-level={1}>
          {jobNames[kind]}
        </Text>
        {amount_minor ? <LargeAmount amount={money(amount_minor)} /> : null}
      </View>
      <View role="status" className="grow items-center justify-center gap-1">
        <Target tone={tone} icon={state.stage === "working" ? null : icon} crowded={practice} />
        <Text variant="figure" tone={tone === "warning" ? tone : undefined} className="mt-3 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center text-lg">
          {message}
        </Text>
      </View>
      {practice && <WristbandTray />}
    </TapFrame>
  );
}

interface TargetProps {
  tone: Tone;
  /** Null while the card is being worked on. */
  icon: IconName | null;
  crowded: boolean;
}

/** The disc takes the room that the words leave it. */
function Target({ tone, icon, crowded }: TargetProps): ReactNode {
  const spare_dp = useWindowDimensions().height - (crowded ? 640 : 400);
  const size = Math.min(Math.max(spare_dp, 64), 220);
  return (
    <View className={cn("rounded-full", softClass[tone])} style={{ padding: size * 0.15 }}>
      <View
        className={cn("items-center justify-center rounded-full", fillClass[tone])}
        style={{ width: size * 0.7, height: size * 0.7 }}
      >
        {icon ? (
          <Icon name={icon} tone="on-fill" size={size * 0.4} />
        ) : (
          <Spinner tone="on-fill" size={size * 0.3} />
        )}
      </View>
    </View>
  );
}
