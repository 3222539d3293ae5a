import type { Tone } from "@/constants/theme";
import type { ReaderState } from "@/lib/tags/reader";
import { type JobKind, promptWords, type TapState } from "@/lib/tap/tap-state";

import type { IconName } from "../ui/icon";

export type WaitingState = Extract<TapState, { stage: "listening" | "working" | "paused" }>;

export interface WaitingWords {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  way_on?: "resume" | "settings";
}

export const jobNames: Record<JobKind, string> = {
  charge: "Charge",
  undo: "Undo sale",
  balance: "Check balance",
  link: "Link card",
  topup: "Top-up",
  reverse: "Reverse top-up",
  refund: "Refund",
  replace: "Replace card",
  scan: "Scan card",
  restore: "Cancelling",
};

const anyCard = "Hold it still against the phone.";

const whichCard: Partial<Record<JobKind, string>> = {
  undo: "Use the card that paid for the last sale.",
  link: "Hold the new card still against the phone.",
  reverse: "Use the card that was topped up.",
  replace: "Use the blank card that takes the old one's place.",
};

const turnOn = { tone: "warning", icon: "cellphone-nfc-off", title: "Turn on NFC in settings" } as const;

export const unavailable: Record<Exclude<ReaderState, "ready">, WaitingWords> = {
  off: { ...turnOn, message: "This screen carries on by itself once NFC is on.", way_on: "settings" },
  missing: {
    ...turnOn,
    message: "This phone reports no NFC reader. If its settings have no NFC switch, use another phone.",
    way_on: "settings",
  },
  needs_phone: {
    tone: "muted",
    icon: "cellphone-nfc",
    title: "Cards need the phone app",
    message: "A browser can't read or write them. Open this event in Tapline on a phone with NFC.",
  },
};

const stopped = {
  timeout: "No card came for a minute.",
  background: "The app went into the background.",
};

export function waitingWords(state: WaitingState, reader_state: ReaderState): WaitingWords {
  const { kind } = state.job;
  const icon = "contactless-payment";
  if (state.stage === "paused") {
    if (state.why !== "unavailable") {
      const message = stopped[state.why];
      return { tone: "muted", icon: "pause", title: "Stopped listening", message, way_on: "resume" };
    }
    return unavailable[reader_state === "ready" ? "off" : reader_state];
  }
  if (state.stage === "working") {
    return { tone: "primary", icon, title: "Keep it there", message: "Talking to the card." };
  }
  const title = promptWords[state.prompt];
  if (state.prompt === "wrong_card") {
    return { tone: "warning", icon: "swap-horizontal", title, message: "This card was not touched." };
  }
  if (kind === "restore") {
    const message = "The card may have changed. One more tap puts its earlier balance back.";
    return { tone: "warning", icon: "backup-restore", title: "Tap the card once more", message };
  }
  if (state.prompt === "retry") {
    const message = kind === "charge" ? "It won't charge twice." : "Nothing will be counted twice.";
    return { tone: "warning", icon: "hand-back-right-outline", title, message };
  }
  return { tone: "primary", icon, title, message: whichCard[kind] ?? anyCard };
}
