import type { ReactNode } from "react";

import { useReaderState } from "@/hooks/use-desk-taps";
import { usePhone } from "@/hooks/use-phone";

import { unavailable } from "../tap/waiting-words";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

/** Says that a tap can't work before anything is typed, or any money taken. */
export function ReaderNotice(): ReactNode {
  const { reader } = usePhone();
  const state = useReaderState();
  if (state === "ready") return null;
  const { way_on, ...words } = unavailable[state];
  return (
    <Banner
      {...words}
      action={
        way_on && (
          <Button
            size="small"
            variant="secondary"
            icon="cog-outline"
            label="Open NFC settings"
            onPress={() => reader().openSettings()}
          />
        )
      }
    />
  );
}
