import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { openThisPhone, openWithoutUnreadable, useOpenPhone } from "@/hooks/use-open-phone";
import { PhoneProvider } from "@/hooks/use-phone";

import { Button } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { errorMessage } from "../ui/error-message";
import { iconFont } from "../ui/icon";
import { LoadingState } from "../ui/states";
import { Standstill } from "./standstill";

void preventAutoHideAsync();

/** Holds the screens back until the phone's storage is open, or says why it can't be. */
export function PhoneGate({ children }: { children: ReactNode }): ReactNode {
  const opening = useOpenPhone();
  // Loaded up front, so that a browser that goes offline already has it.
  const [fontLoaded, fontError] = useFonts(iconFont);
  const waiting = opening.stage === "closed" || opening.stage === "opening" || !(fontLoaded || fontError);

  useEffect(() => {
    if (!waiting) void hideAsync();
  }, [waiting]);

  if (waiting) {
    return (
      <View className="flex-1 bg-background">
        <LoadingState label="Opening Tapline" />
      </View>
    );
  }
  if (opening.stage === "open") return <PhoneProvider phone={opening.phone}>{children}</PhoneProvider>;
  if (opening.stage === "failed") {
    return (
      <Standstill
        icon="database-alert-outline"
        tone="error"
        title="Tapline can't start"
        message={errorMessage(opening.error)}
        onRetry={openThisPhone}
      >
        {opening.stuck && <LastResort />}
      </Standstill>
    );
  }
  return (
    <Standstill
      icon="tab"
      title="Tapline is open in another tab"
      message="Close that tab, and this one carries on. For a second till, use another browser or a private window."
    />
  );
}

function LastResort(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label="Open without it"
        className="self-center"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title="Give up what can't be read?"
        message="Restart the phone first. If that doesn't help, a part of its storage is damaged. Unsent records in that part are lost for good, so tell your organiser. The rest are kept and sent."
        confirmLabel="Give it up"
        onConfirm={openWithoutUnreadable}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
