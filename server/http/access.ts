import type { Access } from "@/shared/routes";
import { eventScope } from "@/shared/schemas/fields";

import type { Caller, Tokens } from "../auth/tokens";
import { type Database, prepared } from "../db/database";
import { forbidden, unauthorized } from "./errors";
import type { CallerMembership } from "./handler";
import { checkInput } from "./input";

/** Needs no database, so a stranger is turned away before the body is read. */
export async function identify(tokens: Tokens, access: Access, header: string | undefined): Promise<Caller> {
  const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw unauthorized("Sign in, and send the token as a bearer header");
  const caller = await tokens.verify(token);
  if (!caller) throw unauthorized("This sign-in has expired or is not from this server. Sign in again");
  if (caller.token.kind === "upload" && access !== "uploader") {
    throw unauthorized("This token can only upload records. Sign in again");
  }
  return caller;
}

/** Asked afresh on every request, so a removal or a sign-out holds at once in every process. */
const standing = prepared(`
  select
    exists (select from revoked_tokens where id = $3)
      or exists (select from users where id = $1 and tokens_from_ms > $4) as revoked,
    (select json_agg(json_build_object(
        'id', id, 'role', role, 'stall_id', stall_id, 'status', status,
        'invited_at_ms', extract(epoch from invited_at) * 1000,
        'removed_at_ms', extract(epoch from removed_at) * 1000) order by position)
      from memberships where user_id = $1 and event_id = $2) as memberships`);

/** Enforces a route's rule, and gives the memberships that count under it. */
export async function authorize(
  db: Database,
  access: Access,
  { user_id, token }: Caller,
  fields: object,
): Promise<CallerMembership[]> {
  const event_id = access === "user" ? null : checkInput(eventScope, fields).event_id;
  const [{ revoked, memberships }] = await db.query<{
    revoked: boolean;
    memberships: CallerMembership[] | null;
  }>(standing, [user_id, event_id, token.id, token.issued_at_ms]);
  if (revoked) throw unauthorized("This sign-in was ended. Sign in again");
  if (access === "user") return [];
  if (!memberships) throw forbidden("You are not a member of this event");
  if (access === "uploader") return memberships;

  const active = memberships.filter(({ status }) => status === "active");
  if (memberships.every(({ status }) => status === "removed")) {
    throw forbidden("You were removed from this event", "removed");
  }
  if (active.length === 0) throw forbidden("Open your list of events to accept the invitation");
  if (access === "admin" && !active.some(({ role }) => role === "admin")) {
    throw forbidden("Only an admin of this event can do that");
  }
  return active;
}
