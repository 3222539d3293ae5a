import type { RouteRequest } from "@/shared/routes";
import type { ActionReply, DeskCheckReply, DeskCheckRequest } from "@/shared/schemas/cards";
import type { Method } from "@/shared/schemas/transactions";

import { Refused } from "../api/errors";
import type { Cards } from "../card/cards";
import { declineBlocked } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import type { Core } from "../core-types";
import { createUnanswered } from "./unanswered";

type ActionRoute = "linkCard" | "blockCard" | "unblockCard" | "refundWithoutCard" | "replaceCard" | "carryIn";
type Request<Name extends ActionRoute> = Omit<RouteRequest<Name>, "event_id"> & { uid: string };

/** What the desk asks of the server. Everything here needs a connection. */
export interface Accounts {
  /** Acts on an account of the workplace's event, and keeps the server's receipt. */
  act<Name extends ActionRoute>(name: Name, request: Request<Name>): Promise<ActionReply>;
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

  /** Without this phone's own last writes, the server would answer from before them. */
  async function sendOwnWrites(): Promise<void> {
    if (core.outbox.state.getState().pending_transactions > 0) await core.sync.now();
  }

  function actOnce<Name extends ActionRoute>(name: Name, request: Request<Name>): Promise<ActionReply> {
    const action = `${name} ${cards.key().event_id} ${request.uid}`;
    return unanswered.ask(action, (id) => accounts.act(name, { ...request, id }));
  }

  async function setBlocked(name: "blockCard" | "unblockCard", uid: string): Promise<ActionReply> {
    const reply = await actOnce(name, { uid });
    // An old unanswered request may have been carried out, and since been undone at another desk.
    const undone = (reply.block_reason === null) === (name === "blockCard");
    return undone ? actOnce(name, { uid }) : reply;
  }

  /** Null for a card that is behind its chain. */
  function askAbout(request: RouteRequest<"checkCard">): Promise<DeskCheckReply | null> {
    return core.api("checkCard", request).catch((failure: unknown) => {
      if (failure instanceof Refused && failure.code === "copied") return null;
      throw failure;
    });
  }

  const accounts: Accounts = {
    async act(name, request) {
      if (name === "refundWithoutCard" || name === "replaceCard") await sendOwnWrites();
      const { event_id } = cards.key();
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
    async check({ tag, key, base }, options) {
      await sendOwnWrites();
      const { seq: card_seq, mark, balance_minor } = base;
      const request = { ...options, event_id: key.event_id, uid: tag.uid, card_seq, mark, balance_minor };
      const checked = await askAbout({ ...request, block_copy: false });
      if (checked) return checked;
      // Only a card that is still here after that answer can't have been used elsewhere in the meantime.
      await cards.open(tag, key);
      await askAbout({ ...request, block_copy: true });
      throw declineBlocked("copied", base);
    },
    block: (uid) => setBlocked("blockCard", uid),
    unblock: (uid) => setBlocked("unblockCard", uid),
    refundWithoutCard: (uid, method) => actOnce("refundWithoutCard", { uid, method }),
  };
  return accounts;
}
