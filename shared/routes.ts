import { z } from "zod";

import * as auth from "./schemas/auth";
import * as cards from "./schemas/cards";
import * as events from "./schemas/events";
import { cardUid, eventScope, id } from "./schemas/fields";
import * as practice from "./schemas/practice";
import * as reports from "./schemas/reports";
import * as stallWork from "./schemas/stall-work";
import * as sync from "./schemas/sync";
import * as transactions from "./schemas/transactions";

/**
 * - `public`: anyone.
 * - `user`: anyone signed in.
 * - `member`, `admin`: an active member, or admin, of the input's `event_id`.
 * - `uploader`: anyone who is or was a member of it, with either kind of token.
 */
export type Access = "public" | "user" | "member" | "admin" | "uploader";

export interface Route {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  access: Access;
  summary: string;
  /** The path's parameters, together with the query (GET, DELETE) or the JSON body (the rest). */
  input: z.ZodType;
  /** `z.void()` answers 204. */
  output: z.ZodType;
}

const nothing = z.object({});
const cardScope = { uid: cardUid };

function route<Rule extends Access, Input extends z.ZodType, Output extends z.ZodType>(
  access: Rule,
  address: `${Uppercase<Route["method"]>} /${string}`,
  summary: string,
  input: Input,
  output: Output,
): Omit<Route, "access" | "input" | "output"> & { access: Rule; input: Input; output: Output } {
  const [method, path] = address.split(" ");
  return { method: method.toLowerCase() as Route["method"], path, access, summary, input, output };
}

/** The whole HTTP API. The server, the app's client and the OpenAPI document are all made from this table. */
// prettier-ignore
export const routes = {
  health: route("public", "GET /health", "Answers once the server is ready",
    nothing, z.object({ service: z.literal("tapline") })),
  requestCode: route("public", "POST /auth/code", "Send a sign-in code",
    auth.codeRequest, z.void()),
  verifyCode: route("public", "POST /auth/verify", "Trade a code for tokens",
    auth.verifyRequest, auth.verifyReply),
  signOut: route("user", "POST /auth/sign-out", "Revoke this sign-in token, or every token of the user",
    z.object({ everywhere: z.boolean().default(false) }), z.void()),

  listEvents: route("user", "GET /events", "The caller's events and memberships",
    nothing, events.eventList),
  createEvent: route("user", "POST /events", "Make an event, with the caller as its admin",
    events.newEvent, events.event),
  setEventStatus: route("admin", "PATCH /events/:event_id", "Go live, close or reopen",
    eventScope.and(events.eventStatusChange), events.event),
  listStalls: route("admin", "GET /events/:event_id/stalls", "The event's stalls",
    eventScope, events.stallList),
  createStall: route("admin", "POST /events/:event_id/stalls", "Add a stall",
    eventScope.extend(events.stallName.shape), events.stall),
  renameStall: route("admin", "PATCH /events/:event_id/stalls/:stall_id", "Rename a stall",
    eventScope.extend({ stall_id: id, ...events.stallName.shape }), events.stall),
  listMemberships: route("admin", "GET /events/:event_id/memberships", "Invited and active members",
    eventScope, events.membershipList),
  invite: route("admin", "POST /events/:event_id/memberships", "Invite a vendor or an admin",
    events.invitation.safeExtend(eventScope.shape), events.membership),
  removeMembership: route("admin", "DELETE /events/:event_id/memberships/:membership_id", "Remove a member",
    eventScope.extend({ membership_id: id }), z.void()),

  push: route("uploader", "POST /sync/push", "Upload a phone's records",
    sync.pushRequest, sync.pushReply),
  pull: route("member", "GET /sync/pull", "Block list and menu changes, and the card key",
    sync.pullQuery, sync.pullReply),
  listShifts: route("member", "GET /shifts", "A stall's shifts, for its vendors and for admins",
    stallWork.shiftQuery, stallWork.shiftPage),

  listCards: route("admin", "GET /cards", "Search cards",
    cards.cardQuery, cards.cardPage),
  linkCard: route("admin", "POST /cards/link", "Open an account for a card",
    cards.linkRequest, cards.actionReply),
  getCard: route("admin", "GET /cards/:uid", "One card's account",
    eventScope.extend(cardScope), cards.cardAccount),
  checkCard: route("admin", "POST /cards/:uid/check", "Check a card against its chain before writing to it",
    cards.deskCheckRequest.extend(cardScope), cards.deskCheckReply),
  blockCard: route("admin", "POST /cards/:uid/block", "Block a card",
    cards.actionRequest.extend(cardScope), cards.actionReply),
  unblockCard: route("admin", "POST /cards/:uid/unblock", "Unblock a card",
    cards.actionRequest.extend(cardScope), cards.actionReply),
  refundWithoutCard: route("admin", "POST /cards/:uid/refund", "Refund an account without its card",
    cards.cardlessRefundRequest.extend(cardScope), cards.actionReply),
  replaceCard: route("admin", "POST /cards/:uid/replace", "Move a lost card's money to a new card",
    cards.replaceRequest.extend(cardScope), cards.actionReply),
  carryIn: route("admin", "POST /cards/:uid/carry-in", "Bring a card's money in from a closed event",
    cards.carryInRequest.extend(cardScope), cards.actionReply),
  recordTopup: route("admin", "POST /topups", "Record one top-up that was written to a card",
    transactions.approvedRecord.extend({ type: z.literal("topup") }), transactions.transaction),
  recordRefund: route("admin", "POST /refunds", "Record one refund that was written to a card",
    transactions.approvedRecord.extend({ type: z.literal("refund") }), transactions.transaction),

  dashboard: route("admin", "GET /dashboard", "Live figures",
    reports.dashboardQuery, reports.dashboard),
  listTransactions: route("admin", "GET /transactions", "The log, as pages or as CSV",
    transactions.transactionQuery, transactions.transactionPage),
  books: route("admin", "GET /reconciliation/books", "The event's money as one sum",
    eventScope, reports.books),
  listFindings: route("admin", "GET /reconciliation/findings", "Cards that need an admin's eye",
    reports.findingQuery, reports.findingPage),
  getFinding: route("admin", "GET /reconciliation/findings/:uid", "One card's findings, which may be none",
    eventScope.extend(cardScope), reports.finding),
  reviewFinding: route("admin", "POST /reconciliation/findings/:uid/review", "Mark a card's findings reviewed",
    reports.reviewRequest.extend(cardScope), reports.finding),
  listTills: route("admin", "GET /reconciliation/tills", "Each phone's last report",
    eventScope, reports.tillList),

  listWristbands: route("member", "GET /practice/wristbands", "A practice event's wristbands, and those of the caller's others",
    eventScope, practice.wristbandList),
  saveWristband: route("member", "PUT /practice/wristbands/:uid", "Store a wristband, unless a later version is stored",
    practice.wristband, practice.wristband),
} satisfies Record<string, Route>;

export type RouteName = keyof typeof routes;

/** What a caller sends. */
export type RouteRequest<Name extends RouteName> = z.input<(typeof routes)[Name]["input"]>;

/** The request once it is checked, with defaults filled in. */
export type RouteInput<Name extends RouteName> = z.output<(typeof routes)[Name]["input"]>;

export type RouteReply<Name extends RouteName> = z.output<(typeof routes)[Name]["output"]>;
