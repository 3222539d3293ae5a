import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { useIsShort } from "@/hooks/use-is-short";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { usePhone } from "@/hooks/use-phone";

import { OpenShiftForm } from "../shifts/open-shift-form";
import { Screen } from "../ui/screen";
import { BasketButton, BasketPanel } from "./basket";
import { ChargeButton } from "./charge-button";
import { KeypadSheet } from "./keypad-sheet";
import { LastSale } from "./last-sale";
import { MenuGrid } from "./menu-grid";
import { TillHeader } from "./till-header";
import { TillNotices } from "./till-notices";
import { TillTools } from "./till-tools";

const margins_dp = 32;
const panel_dp = 340;
const panel_gap_dp = 16;

/** The POS. Each part reads its own store, so that a touch or a sync draws only what it changed. */
export function Till(): ReactNode {
  const room_dp = useWindowDimensions().width - margins_dp;
  const tablet = useIsTablet();
  const short = useIsShort();
  const [keypadOpen, setKeypadOpen] = useState(false);
  const tools = <TillTools onKeypad={() => setKeypadOpen(true)} />;
  return (
    <Screen width="full" scroll={false} contentClassName="gap-0 pt-0" footer={!tablet && <Checkout folded />}>
      <TillHeader />
      <View className="flex-1 flex-row" style={{ gap: panel_gap_dp }}>
        <View className="flex-1">
          {!short && tools}
          <MenuGrid width_dp={tablet ? room_dp - panel_dp - panel_gap_dp : room_dp}>
            {/* On a short screen the tools scroll away, to leave the tiles some room. */}
            {short && tools}
            <TillNotices />
          </MenuGrid>
        </View>
        {tablet && (
          <View className="gap-2 pb-3" style={{ width: panel_dp }}>
            <BasketPanel />
            <Checkout />
          </View>
        )}
      </View>
      {keypadOpen && <KeypadSheet onClose={() => setKeypadOpen(false)} />}
    </Screen>
  );
}

/** `folded`: the basket's lines are behind a button, for want of room beside the grid. */
function Checkout({ folded }: { folded?: boolean }): ReactNode {
  const open = useStore(usePhone().shifts.state, (shift) => shift.open !== null);
  if (!open) return <OpenShiftForm />;
  return (
    <>
      <LastSale>{folded && <BasketButton />}</LastSale>
      <ChargeButton />
    </>
  );
}
