import type { EventKey, Slot } from "@/shared/card-format";
import type { RouteRequest } from "@/shared/routes";
import type { ActionReply, DeskCheckReply, DeskCheckRequest } from "@/shared/schemas/cards";
import type { Method } from "@/shared/schemas/transactions";

import { Refused } from "../api/errors";
import type { Cards } from "../card/cards";
import { declineBlocked, RolledBack } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import type { Core } from "../core";
import { isWrite } from "../outbox/entries";
import type { Tag } from "../tags/reader";
import { createUnanswered } from "./unanswered";

type ActionRoute = "linkCard" | "blockCard" | "unblockCard" | "refundWithoutCard" | "replaceCard" | "carryIn";
type Request<Name extends ActionRoute> = Omit<RouteRequest<Name>, "event_id"> & { uid: string };

/** What the desk asks of the server. Everything here needs a connection. */
export interface Accounts {
  /** Acts on an account of the workplace's event, and keeps the server's receipt. */
  act<Name extends ActionRoute>(name: Name, request: Request<Name>): Promise<ActionReply>;
  /** Reads a card, and has one that is behind this phone's own writes blocked. */
  open(tag: Tag, key?: EventKey): Promise<OpenCard>;
  /** The server's view of a card that is about to be written. Declines one that is behind its chain. */
  check(
    card: OpenCard,
    options?: Pick<DeskCheckRequest, "override" | "reverses_id">,
  ): Promise<DeskCheckReply>;
  block(uid: string): Promise<ActionReply>;
  unblock(uid: string): Promise<ActionReply>;
  /** The reply's `action.amount_minor` is what to hand back. */
  refundWithoutCard(uid: string, method: Method): Promise<ActionReply>;
}

export function createAccounts(core: Core, cards: Cards): Accounts {
  const unanswered = createUnanswered(core.ports);

  function hasUnsentWrite(event_id: string, uid: string): boolean {
    return [...core.outbox.entries()].some(
      (entry) =>
        isWrite(entry) &&
        entry.event_id === event_id &&
        entry.body.card_uid === uid &&
        core.outbox.deliveryOf(entry).stage === "pending",
    );
  }

  /** Without the card the records alone give the amount. A sync also sends again what a restore has lost. */
  async function requireAllSent(event_id: string, uid: string): Promise<void> {
    await core.sync.now();
    if (!hasUnsentWrite(event_id, uid)) return;
    throw new Error(
      "This phone's last change to that card has not reached the server. Sync, then try again.",
    );
  }

  /** An old unanswered request may have been carried out, and overtaken since. Then the job is still to be done. */
  async function actOnce<Name extends ActionRoute>(
    name: Name,
    request: Request<Name>,
    isDone: (card: ActionReply) => boolean,
  ): Promise<ActionReply> {
    const action = `${name} ${cards.key().event_id} ${request.uid}`;
    const ask = (): Promise<ActionReply> =>
      unanswered.ask(action, (id) => accounts.act(name, { ...request, id }));
    const reply = await ask();
    return isDone(reply) ? reply : ask();
  }

  /** Null for a card that is behind its chain. */
  async function askAbout(
    { event_id }: EventKey,
    { uid }: Tag,
    { seq: card_seq, mark, balance_minor }: Slot,
    options: Partial<DeskCheckRequest>,
  ): Promise<DeskCheckReply | null> {
    // The server must not answer from before this phone's own writes, nor from before a block that a restore lost.
    if (hasUnsentWrite(event_id, uid) || core.replica.blockReason(uid)) await core.sync.now();
    const request = { ...options, event_id, uid, card_seq, mark, balance_minor };
    return core.api("checkCard", request).catch((failure: unknown) => {
      if (failure instanceof Refused && failure.code === "copied") return null;
      throw failure;
    });
  }

  const accounts: Accounts = {
    async act(name, request) {
      const { event_id } = cards.key();
      if (name === "refundWithoutCard" || name === "replaceCard") await requireAllSent(event_id, request.uid);
      const { id, device_id, actor_user_id } = cards.attempt();
      const whole = { id, device_id, event_id, ...request } as RouteRequest<ActionRoute>;
      const reply = await core.api<ActionRoute>(name, whole);
      core.replica.learn(reply);
      // The server has acted. The receipt only insures against a restore, so a full phone isn't a failure here.
      await core.outbox
        .add({ event_id, user_id: actor_user_id, list: "actions", body: reply.action })
        .catch(() => undefined);
      return reply;
    },
    async open(tag, key = cards.key()) {
      try {
        return await cards.open(tag, key);
      } catch (failure) {
        if (!(failure instanceof RolledBack)) throw failure;
        const forgiven = await askAbout(key, tag, failure.seen, { block_copy: true });
        throw forgiven ? failure : declineBlocked("copied", failure.seen);
      }
    },
    async check({ tag, key, base }, options) {
      const checked = await askAbout(key, tag, base, { ...options, block_copy: false });
      if (checked) return checked;
      // Only a card that is still here after that answer can't have been used elsewhere in the meantime.
      await cards.open(tag, key);
      await askAbout(key, tag, base, { block_copy: true });
      throw declineBlocked("copied", base);
    },
    block: (uid) => actOnce("blockCard", { uid }, (card) => card.block_reason !== null),
    unblock: (uid) => actOnce("unblockCard", { uid }, (card) => card.block_reason === null),
    refundWithoutCard: (uid, method) =>
      actOnce("refundWithoutCard", { uid, method }, (card) => card.cardless_minor === 0),
  };
  return accounts;
}
