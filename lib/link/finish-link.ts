import { Declined } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import { inspectTag } from "./inspect";
import { linkTag } from "./link-tag";

/**
 * A link that stopped just short of its last write leaves a card that reads well but that any phone can wipe.
 * Its first money must wait until it is protected.
 */
export async function finishLink({ tag, key, base }: OpenCard): Promise<void> {
  if (base.seq > 0) return;
  const found = await inspectTag(tag, key);
  if (found.kind === "refused") throw new Declined("Card not fully linked", found.message);
  await linkTag(tag, found.chip, key);
}
