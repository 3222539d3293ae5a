import type { RouteRequest } from "@/shared/routes";
import type { ActionReply, DeskCheckReply, DeskCheckRequest } from "@/shared/schemas/cards";
import type { Method } from "@/shared/schemas/transactions";

import { Refused } from "../api/errors";
import type { Cards } from "../card/cards";
import { declineBlocked } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import type { Core } from "../core-types";

type ActionRoute = "linkCard" | "blockCard" | "unblockCard" | "refundWithoutCard" | "replaceCard" | "carryIn";

/** What the desk asks of the server. Everything here needs a connection. */
export interface Accounts {
  /** Acts on an account of the workplace's event, and keeps the server's receipt. */
  act<Name extends ActionRoute>(
    name: Name,
    request: Omit<RouteRequest<Name>, "event_id">,
  ): Promise<ActionReply>;
  /** The server's view of a card that is about to be written. Declines one that is behind its chain. */
  check(
    card: OpenCard,
    options?: Pick<DeskCheckRequest, "override" | "reverses_id">,
  ): Promise<DeskCheckReply>;
  /** The reply's `action.amount_minor` is what to hand back. */
  refundWithoutCard(uid: string, method: Method): Promise<ActionReply>;
}

export function createAccounts(core: Core, cards: Cards): Accounts {
  /** A refund whose reply was lost is asked for again under its id, so its amount is still shown. */
  const unansweredRefunds = new Map<string, string>();

  /** Without this phone's own last writes, the server would answer from before them. */
  async function sendOwnWrites(): Promise<void> {
    if (core.outbox.state.getState().pending_transactions > 0) await core.sync.now();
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
      try {
        return await core.api("checkCard", request);
      } catch (failure) {
        throw failure instanceof Refused && failure.code === "copied"
          ? declineBlocked("copied", base)
          : failure;
      }
    },
    async refundWithoutCard(uid, method) {
      const account = `${cards.key().event_id} ${uid}`;
      const id = unansweredRefunds.get(account) ?? core.ports.random.uuid();
      unansweredRefunds.set(account, id);
      const reply = await accounts.act("refundWithoutCard", { id, uid, method });
      unansweredRefunds.delete(account);
      return reply;
    },
  };
  return accounts;
}
