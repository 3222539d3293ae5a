import type { PullReply } from "@/shared/schemas/sync";

/** Every refunded card is on the block list, which can then be far too long for one request on a weak signal. */
const blocks_per_page = 2000;

/** Pulls page after page, and gives them as one reply, so that the phone never holds half a block list. */
export async function pullPages(
  since: string | undefined,
  pull: (page: { since: string | undefined; limit: number }) => Promise<PullReply>,
): Promise<PullReply> {
  let pages: PullReply[] = [];
  let last: PullReply | undefined;
  do {
    last = await pull({ since: last?.cursor ?? since, limit: blocks_per_page });
    pages = last.full ? [last] : [...pages, last];
  } while (last.more);

  const blocks = new Map<string, PullReply["blocks"][number]>();
  for (const page of pages) {
    for (const card_uid of page.unblocks) blocks.delete(card_uid);
    for (const block of page.blocks) blocks.set(block.card_uid, block);
  }
  return {
    ...last,
    full: pages[0].full,
    blocks: [...blocks.values()],
    unblocks: pages.flatMap(({ unblocks }) => unblocks).filter((card_uid) => !blocks.has(card_uid)),
    menu_items: pages.flatMap(({ menu_items }) => menu_items),
  };
}
