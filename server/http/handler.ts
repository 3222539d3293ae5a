import type { Logger } from "pino";

import type { RouteInput, RouteName, RouteReply, routes } from "@/shared/routes";
import type { Membership } from "@/shared/schemas/events";

import type { Caller, Tokens } from "../auth/tokens";
import type { Database } from "../db/database";
import type { Mailer } from "../mail/mailer";
import type { Download } from "./download";

export interface Services {
  db: Database;
  clock: () => Date;
  /** Made at first start and kept in the database. Use it through `keyFor`. */
  secret: Buffer;
  tokens: Tokens;
  mailer: Mailer;
  log: Logger;
}

/** One of the caller's memberships. Its times are in milliseconds since 1970. */
export interface CallerMembership extends Pick<Membership, "id" | "role" | "stall_id" | "status"> {
  invited_at_ms: number;
  removed_at_ms: number | null;
}

export interface SignedIn {
  caller: Caller;
  /** In the input's event, oldest first: the active ones, or on an `uploader` route all there have been. */
  memberships: CallerMembership[];
}

export type Context<Name extends RouteName> = Services & {
  input: RouteInput<Name>;
  network_address: string;
} & ((typeof routes)[Name]["access"] extends "public" ? unknown : SignedIn);

/** Runs once the input is valid and the route's access rule is met. */
type Handler<Name extends RouteName> = (context: Context<Name>) => Promise<RouteReply<Name> | Download>;

export type Handlers<Names extends RouteName = RouteName> = { [Name in Names]: Handler<Name> };
