import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

export default function NotFound(): ReactNode {
  const signedIn = useStore(usePhone().session.state, ({ user }) => user !== null);
  return <Redirect href={signedIn ? "/" : "/sign-in"} />;
}
