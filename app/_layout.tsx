import "@/global.css";

import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PhoneGate } from "@/components/shell/phone-gate";
import { RootStack } from "@/components/shell/root-stack";
import { Standstill } from "@/components/shell/standstill";
import { TapScreen } from "@/components/tap/tap-screen";
import { errorMessage } from "@/components/ui/error-message";
import { ThemeProvider } from "@/components/ui/theme-provider";

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider>
        <PhoneGate>
          <RootStack />
          <TapScreen />
        </PhoneGate>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <Standstill
        icon="alert-circle-outline"
        tone="error"
        title="This screen stopped working"
        message={`Recorded sales are safe on this phone. The fault was: ${errorMessage(error)}`}
        onRetry={retry}
      />
    </ThemeProvider>
  );
}
