import { useEffect } from "react";
import { create } from "zustand";

import { type AppPhone, openPhone } from "@/lib/app-phone";
import { type Device, openDevice } from "@/lib/platform/device";
import { StorageUnreadable } from "@/lib/storage/errors";
import { giveUpUnreadable } from "@/lib/storage/give-up-unreadable";

import { restoreAppearance } from "./use-appearance";

export type Opening =
  | { stage: "closed" | "opening" }
  | { stage: "in_another_tab" }
  | {
      stage: "failed";
      error: unknown;
      /** Trying again has not made the storage readable. */
      stuck: boolean;
    }
  | { stage: "open"; phone: AppPhone };

/** A free storage is claimed well within this, so a longer wait means that another tab holds it. */
const claim_patience_ms = 2000;

/** Outside React, since a tree that mounts again after an error must not open a second outbox. */
const useOpening = create<Opening>(() => ({ stage: "closed" }));

let device: Device | undefined;

async function claim({ claimStorage }: Device): Promise<void> {
  const timer = setTimeout(() => useOpening.setState({ stage: "in_another_tab" }, true), claim_patience_ms);
  await claimStorage().finally(() => clearTimeout(timer));
}

export async function openThisPhone(): Promise<void> {
  const { stage } = useOpening.getState();
  if (stage !== "closed" && stage !== "failed") return;
  useOpening.setState({ stage: "opening" }, true);
  try {
    const { watchServer } = (device ??= openDevice());
    await claim(device);
    // The look is not worth stopping for, and unreadable storage is reported by the next line.
    await restoreAppearance().catch(() => {});
    const phone = await openPhone(device);
    watchServer(phone.session.state.getState().server_url);
    phone.session.state.subscribe(({ server_url }) => watchServer(server_url));
    useOpening.setState({ stage: "open", phone }, true);
  } catch (error) {
    useOpening.setState(
      { stage: "failed", error, stuck: stage === "failed" && error instanceof StorageUnreadable },
      true,
    );
  }
}

export async function openWithoutUnreadable(): Promise<void> {
  if (device) await giveUpUnreadable(device.ports.storage);
  await openThisPhone();
}

export function useOpenPhone(): Opening {
  useEffect(() => void openThisPhone(), []);
  return useOpening();
}
