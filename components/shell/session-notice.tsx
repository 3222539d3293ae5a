import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";

/** Why the user was signed out, or taken out of their stall. */
export function SessionNotice(): ReactNode {
  const notice = useStore(usePhone().session.state, (session) => session.notice);
  return notice && <Banner tone="warning" title={notice} />;
}
