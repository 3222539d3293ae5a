import { type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";
import type { TrayState } from "@/lib/practice/tray";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { cn } from "../ui/cn";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { toastError } from "../ui/toast";
import { Touchable } from "../ui/touchable";
import { switches } from "./switches";

type Wristbands = TrayState["wristbands"];

/** A practice event's stand-in for the guests' wrists. */
export function WristbandTray(): ReactNode {
  const { tray } = usePhone();
  const { id } = useWorkplace().event;
  const wristbands = useStore(tray.state, (state) => state.wristbands);
  const others = wristbands.filter(({ event_id }) => event_id !== id);
  useEffect(() => void tray.refresh(), [tray]);

  return (
    <Card className="gap-2 p-3">
      <View className="-my-2 flex-row items-center justify-between gap-2">
        <Text variant="label" tone="muted">
          Touch a wristband
        </Text>
        <Button
          variant="quiet"
          size="small"
          icon="plus"
          label="Blank"
          spokenLabel="Add a blank wristband"
          onPress={() => tray.add(freeLabel(wristbands))}
          className="-mr-2"
        />
      </View>
      <Bands wristbands={wristbands.filter(({ event_id }) => event_id === id)} />
      {others.length > 0 && (
        <>
          <Text variant="caption">From your other practice events</Text>
          <Bands foreign wristbands={others} />
        </>
      )}
      <Switches />
    </Card>
  );
}

function freeLabel(wristbands: Wristbands): string {
  const taken = new Set(wristbands.map(({ label }) => label));
  let number = 1;
  while (taken.has(`Wristband ${number}`)) number++;
  return `Wristband ${number}`;
}

function Bands({ wristbands, foreign }: { wristbands: Wristbands; foreign?: boolean }): ReactNode {
  const { tray } = usePhone();
  const listening = useStore(tray.state, (state) => state.listening);
  return (
    <ScrollView
      className="max-h-40 grow-0"
      nestedScrollEnabled
      contentContainerClassName="flex-row flex-wrap gap-2"
    >
      {wristbands.map(({ uid, label }) => (
        <Touchable
          key={uid}
          aria-label={foreign ? `${label}, another event` : label}
          disabled={!listening}
          onPress={() => tray.tap(uid).catch(toastError)}
          className={cn(
            "min-w-[40%] max-w-full grow flex-row items-center gap-2 rounded-3xl py-1 pl-2 pr-3",
            foreign || !listening ? "bg-muted-soft" : "bg-info-soft",
          )}
        >
          <View className={cn("rounded-full p-1.5", foreign || !listening ? "bg-muted" : "bg-info")}>
            <Icon name="nfc-variant" size={20} tone="on-fill" />
          </View>
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

function Switches(): ReactNode {
  const { tray } = usePhone();
  const state = useStore(tray.state);
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border pt-2">
      {switches.map(({ name, label, icon, hint }) => (
        <Touchable
          key={name}
          role="switch"
          aria-label={label}
          aria-checked={state[name]}
          accessibilityHint={hint}
          onPress={() => tray.setSwitch(name, !state[name])}
          className={cn("grow items-center justify-center rounded-xl px-2 py-1", state[name] && "bg-warning")}
        >
          <Icon name={state[name] ? "check-bold" : icon} size={18} tone={state[name] ? "on-fill" : "muted"} />
          <Text variant="label" tone={state[name] ? "on-fill" : "muted"} className="text-xs">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
