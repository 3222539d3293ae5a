import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";

import type { AppPhone } from "@/lib/app-phone";
import type { Workplace } from "@/lib/session/session-store";

import { ServerDataProvider } from "./server-data-provider";

const PhoneContext = createContext<AppPhone | null>(null);
const WorkplaceContext = createContext<Workplace | null>(null);

/** Gives the screens an open phone, and keeps it syncing for as long as they are mounted. */
export function PhoneProvider({ phone, children }: { phone: AppPhone; children: ReactNode }): ReactElement {
  useEffect(() => phone.sync.start(), [phone]);
  const current = useStore(phone.session.state, ({ workplace }) => workplace);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  return (
    <PhoneContext value={phone}>
      <WorkplaceContext value={current ?? last}>
        <ServerDataProvider phone={phone}>{children}</ServerDataProvider>
      </WorkplaceContext>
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

/** It keeps the last workplace for screens on their way out, and for the verdict of a tap that outlasts it. */
export function useWorkplace(): Workplace {
  const workplace = useContext(WorkplaceContext);
  if (!workplace) throw new Error("This screen needs an event to be chosen");
  return workplace;
}
