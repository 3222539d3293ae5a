import type { TraySwitch } from "@/lib/practice/tray";

import type { IconName } from "../ui/icon";

/** The mishaps that a practice event can stage. */
export const switches: { name: TraySwitch; label: string; icon: IconName; hint: string }[] = [
  {
    name: "no_signal",
    label: "No signal",
    icon: "cloud-off-outline",
    hint: "Cuts this phone off from the server.",
  },
  {
    name: "nfc_off",
    label: "NFC off",
    icon: "cellphone-nfc-off",
    hint: "As if NFC were off in the phone's settings.",
  },
  {
    name: "pull_early",
    label: "Pull away early",
    icon: "run-fast",
    hint: "The next wristband leaves before its write is confirmed.",
  },
];
