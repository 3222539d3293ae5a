import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";

import type { AppPhone } from "@/lib/app-phone";
import type { Workplace } from "@/lib/core-types";

import { ServerDataProvider } from "./server-data-provider";

const PhoneContext = createContext<AppPhone | null>(null);

/** Gives the screens an open phone, and keeps it syncing for as long as they are mounted. */
export function PhoneProvider({ phone, children }: { phone: AppPhone; children: ReactNode }): ReactElement {
  useEffect(() => phone.sync.start(), [phone]);
  return (
    <PhoneContext value={phone}>
      <ServerDataProvider phone={phone}>{children}</ServerDataProvider>
    </PhoneContext>
  );
}

/** Read its stores with zustand's `useStore(store, selector)`, so that a component renders only for its own part. */
export function usePhone(): AppPhone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error("usePhone needs a PhoneProvider above it");
  return phone;
}

export function useOnline(): boolean {
  return useStore(usePhone().sync.state, ({ online }) => online);
}

/** For screens behind a role's guard. It keeps the last workplace while they are on their way out. */
export function useWorkplace(): Workplace {
  const current = useStore(usePhone().session.state, ({ workplace }) => workplace);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const workplace = current ?? last;
  if (!workplace) throw new Error("This screen needs an event to be chosen");
  return workplace;
}
