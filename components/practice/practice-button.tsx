import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";

import { IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { Sheet } from "../ui/sheet";
import { SwitchRow } from "../ui/switch-row";
import { switches } from "./switches";

/** For a screen's header: the practice switches, outside a tap. A real event shows nothing. */
export function PracticeButton(): ReactNode {
  const { practice } = useWorkplace().event;
  const any_on = useStore(usePhone().tray.state, (tray) => switches.some(({ name }) => tray[name]));
  const [open, setOpen] = useState(false);
  if (!practice) return null;
  return (
    <>
      <IconButton
        icon="tune-variant"
        label="Practice switches"
        variant={any_on ? "primary" : "secondary"}
        onPress={() => setOpen(true)}
      />
      {open && <SwitchSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function SwitchSheet({ onClose }: { onClose(): void }): ReactNode {
  const { tray } = usePhone();
  const state = useStore(tray.state);
  return (
    <Sheet title="Practice switches" subtitle="Try what can go wrong on the day" onClose={onClose}>
      <Card>
        {switches.map(({ name, label, hint }) => (
          <SwitchRow
            key={name}
            {...{ label, hint }}
            value={state[name]}
            onChange={(on) => tray.setSwitch(name, on)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
