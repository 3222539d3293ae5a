import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { useScheme } from "@/hooks/use-appearance";
import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { fillClass } from "../ui/tones";
import { LargeAmount } from "./large-amount";
import { TapFrame, useSignal } from "./tap-frame";
import { Tick } from "./tick";
import { VerdictButtons } from "./verdict-buttons";
import { type VerdictState, verdictWords } from "./verdict-words";

export function VerdictView({ state }: { state: VerdictState }): ReactNode {
  const { tone, symbol, title, figure, facts = [], message, return_ms } = verdictWords(state, useMoney());
  const size = Math.min(useWindowDimensions().height * (message ? 0.16 : 0.24), 200);
  const spoken = [title, figure?.join(" "), message, ...facts.map((fact) => fact.join(" "))];
  useSignal(state, spoken.filter(Boolean).join(". "), state.stage === "done" ? "success" : "error");

  const hint = (
    <Text tone="on-fill" className="py-3 text-center">
      Touch anywhere to go on
    </Text>
  );
  return (
    <>
      <StatusBar style={useScheme() === "dark" ? "dark" : "light"} />
      <TapFrame ground={fillClass[tone]} footer={return_ms ? hint : <VerdictButtons state={state} />}>
        <View role="alert" className="grow items-center justify-center gap-4">
          {symbol === "tick" ? <Tick size={size} /> : <Icon name={symbol} tone="on-fill" size={size} />}
          <Text
            variant="figure"
            tone="on-fill"
            role="heading"
            aria-level={1}
            className="text-center text-[34px]/[40px]"
          >
            {title}
          </Text>
          {figure && (
            <View className="items-center pt-2">
              <Text variant="heading" tone="on-fill">
                {figure[0]}
              </Text>
              <LargeAmount amount={figure[1]} tone="on-fill" />
            </View>
          )}
          {message && (
            <Text tone="on-fill" className="text-center text-lg font-medium">
              {message}
            </Text>
          )}
          {facts.length > 0 && <Facts facts={facts} />}
        </View>
      </TapFrame>
      {return_ms && <Return after_ms={return_ms} />}
    </>
  );
}

function Facts({ facts }: { facts: [string, string][] }): ReactNode {
  return (
    <View className="w-full max-w-[400px] gap-2 rounded-2xl border border-on-fill px-4 py-3">
      {facts.map(([label, value]) => (
        <View key={label} className="flex-row flex-wrap items-baseline justify-between gap-x-4">
          <Text tone="on-fill" className="text-lg">
            {label}
          </Text>
          <Text variant="title" tone="on-fill" className="max-w-full grow text-right tabular-nums">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Goes back after a while, or at a touch. It stays under a finger that is down, which would otherwise land on a tile. */
function Return({ after_ms }: { after_ms: number }): ReactNode {
  const { tapper } = usePhone();
  const [touched, setTouched] = useState(false);
  useEffect(() => {
    if (touched) return;
    const timer = setTimeout(tapper.close, after_ms);
    return () => clearTimeout(timer);
  }, [tapper, after_ms, touched]);
  return (
    <Pressable
      role="button"
      aria-label="Done"
      onPressIn={() => setTouched(true)}
      onPressOut={() => setTouched(false)}
      onPress={tapper.close}
      className="absolute inset-0 web:outline-none"
    />
  );
}
