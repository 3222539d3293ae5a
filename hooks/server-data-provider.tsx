import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import type { Unsubscribe } from "@/lib/ports";
import type { Phone } from "@/lib/phone";

import { keepDashboard } from "./keep-dashboard";

/** The browser's idea of being online is ignored, since a site network with no internet still reaches our server. */
const defaultOptions = {
  queries: { networkMode: "always", retry: false },
  mutations: { networkMode: "always" },
} as const;

export function ServerDataProvider({ phone, children }: { phone: Phone; children: ReactNode }): ReactElement {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  useEffect(() => keepFresh(phone, client), [phone, client]);
  useEffect(() => keepDashboard(phone, client), [phone, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function keepFresh({ outbox, session, sync }: Phone, client: QueryClient): Unsubscribe {
  const stops = [
    outbox.state.subscribe(({ pending }, before) => {
      if (pending === 0 && before.pending > 0) void client.invalidateQueries();
    }),
    sync.state.subscribe(({ online }, before) => {
      // Only failed ones are sure to need it; a request that has just succeeded is what brought the phone online.
      if (online && !before.online)
        void client.invalidateQueries({ predicate: ({ state }) => state.status === "error" });
    }),
    session.state.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) client.clear();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
