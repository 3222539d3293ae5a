import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { ScreenLabel } from "../ui/screen";
import { PracticeLabel } from "./practice-label";

const modal = { presentation: "fullScreenModal" } as const;

const practiceLabel = <PracticeLabel />;

/**
 * Who may see which folder of app/. When a guard closes, its screens leave the history and the first open one
 * shows, so signing in or out and choosing an event never navigate by themselves.
 */
export function RootStack(): ReactNode {
  const { state } = usePhone().session;
  const signedIn = useStore(state, ({ user }) => user !== null);
  const role = useStore(state, ({ workplace }) => workplace?.role);
  const practice = useStore(state, ({ workplace }) => workplace?.event.practice);

  return (
    <ScreenLabel value={practice ? practiceLabel : null}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="index" />
          <Stack.Screen name="sync-queue" />
          <Stack.Protected guard={!role}>
            <Stack.Screen name="new-event" options={modal} />
          </Stack.Protected>
          <Stack.Protected guard={role === "admin"}>
            <Stack.Screen name="admin" />
            <Stack.Screen name="desk" />
          </Stack.Protected>
          <Stack.Protected guard={role === "vendor"}>
            <Stack.Screen name="vendor" />
          </Stack.Protected>
        </Stack.Protected>
      </Stack>
    </ScreenLabel>
  );
}
