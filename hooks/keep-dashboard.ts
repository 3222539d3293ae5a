import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { startOfMinute } from "date-fns/startOfMinute";

import type { Phone } from "@/lib/phone";
import type { Unsubscribe } from "@/lib/ports";
import { openStoredValue } from "@/lib/storage/stored-value";

interface Kept {
  key: QueryKey;
  figures: unknown;
  updated_ms: number;
}

/** Stores the last figures until sign-out, so that a dashboard started offline can say how old they are. */
export function keepDashboard({ ports, session }: Phone, client: QueryClient): Unsubscribe {
  // The figures can be fetched again, so storage that can't be read is done without.
  const opened = openStoredValue<Kept | null>(ports.storage, "tapline.dashboard").catch(() => null);
  const save = (kept: Kept | null): void => void opened.then((stored) => stored?.save(kept));

  void opened.then((stored) => {
    const kept = stored?.found;
    if (!kept || !session.state.getState().user || client.getQueryData(kept.key)) return;
    client.setQueryData(kept.key, kept.figures, { updatedAt: kept.updated_ms });
  });
  const stops = [
    client.getQueryCache().subscribe((change) => {
      const { queryKey: key, state } = change.query;
      if (change.type !== "updated" || change.action.type !== "success" || key[0] !== "dashboard") return;
      // To the minute, as it is shown, so that unchanged figures aren't written at every refresh.
      save({ key, figures: state.data, updated_ms: startOfMinute(state.dataUpdatedAt).getTime() });
    }),
    session.state.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) save(null);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
