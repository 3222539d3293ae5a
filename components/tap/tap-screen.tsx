import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { TopLayer } from "./top-layer";
import { VerdictView } from "./verdict-view";
import { WaitingView } from "./waiting-view";
import { jobNames } from "./waiting-words";

const double_press_ms = 300;

/** Shows the tapper's job, whichever screen started it. The app mounts it once. */
export function TapScreen(): ReactNode {
  const { tapper } = usePhone();
  const state = useStore(tapper.state);
  if (state.stage === "idle") return null;
  const waiting = state.stage === "listening" || state.stage === "working" || state.stage === "paused";
  return (
    <TopLayer label={jobNames[state.job.kind]} onClose={tapper.close}>
      {waiting ? <WaitingView state={state} /> : <VerdictView state={state} />}
      <Arrival />
    </TopLayer>
  );
}

/** Puts the keyboard away, and swallows the second half of a double press, which would land on Cancel. */
function Arrival(): ReactNode {
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setArrived(true), double_press_ms);
    return () => clearTimeout(timer);
  }, []);
  return arrived ? null : <View collapsable={false} className="absolute inset-0" />;
}
