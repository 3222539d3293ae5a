import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { DoublePressShield } from "../ui/double-press-shield";
import { TopLayer } from "./top-layer";
import { VerdictView } from "./verdict-view";
import { WaitingView } from "./waiting-view";
import { jobNames } from "./waiting-words";

/** Shows the tapper's job, whichever screen started it. The app mounts it once. */
export function TapScreen(): ReactNode {
  const { tapper } = usePhone();
  const state = useStore(tapper.state);
  const idle = state.stage === "idle";
  useEffect(() => {
    if (!idle) Keyboard.dismiss();
  }, [idle]);
  if (idle) return null;
  const waiting = state.stage === "listening" || state.stage === "working" || state.stage === "paused";
  return (
    <TopLayer label={jobNames[state.job.kind]} onClose={tapper.close}>
      {waiting ? <WaitingView state={state} /> : <VerdictView state={state} />}
      <DoublePressShield />
    </TopLayer>
  );
}
