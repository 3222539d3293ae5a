import { randomUUID } from "node:crypto";

import type { InvitationMail } from "@/server/mail/mailer";
import { type RunningServer, type ServerOptions, startServer } from "@/server/start-server";
import type { VerifyReply } from "@/shared/schemas/auth";
import type { Event, Membership, NewEvent, Stall } from "@/shared/schemas/events";

import { emptyDatabase } from "./empty-database";
import { type Caller, callerAt } from "./http";

export type Person = Caller & VerifyReply;

export type Member = Person & { membership: Membership };

export interface Festival {
  event: Event;
  stall: Stall;
  admin: Person;
  vendor: Member;
}

/** What a test needs of a server, whether in this process or another. */
export interface Reachable {
  url: string;
  /** The latest sign-in code sent to the address. */
  codeFor(email: string): string | Promise<string>;
}

/** Its own `call` and `send` carry no token. */
export interface TestServer extends RunningServer, Caller, Reachable {
  invitations: InvitationMail[];
  /** The real time, plus whatever `advance` has added. */
  now(): Date;
  advance(ms: number): void;
}

/** The real server on an empty database. */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const database = options.storage ? undefined : await emptyDatabase();
  const codes = new Map<string, string>();
  const invitations: InvitationMail[] = [];
  let ahead_ms = 0;
  const now = options.clock ?? (() => new Date(Date.now() + ahead_ms));

  const server = await startServer({
    storage: database?.storage!,
    clock: now,
    mailer: {
      sendCode: async (email, code) => void codes.set(email, code),
      sendInvitation: async (invitation) => void invitations.push(invitation),
    },
    ...options,
  });
  return {
    ...server,
    ...callerAt(server.url),
    invitations,
    now,
    advance: (ms) => void (ahead_ms += ms),
    codeFor: (email) => codes.get(email.trim().toLowerCase())!,
    async close() {
      await server.close();
      await database?.remove();
    },
  };
}

export function newEmail(who: string = "user"): string {
  return `${who}-${randomUUID().slice(0, 8)}@example.org`;
}

export async function signIn(server: Reachable, email: string = newEmail()): Promise<Person> {
  const { call } = callerAt(server.url);
  await call("requestCode", { email });
  const session = await call("verifyCode", { email, code: await server.codeFor(email) });
  return { ...session, ...callerAt(server.url, session.token) };
}

export function createEvent(admin: Caller, details: Partial<NewEvent> = {}): Promise<Event> {
  return admin.call("createEvent", {
    name: "Summer Fest",
    currency: "EUR",
    starts_at: "2027-07-02T10:00:00Z",
    ends_at: "2027-07-04T23:00:00Z",
    ...details,
  });
}

/** Invites someone and signs them in: a vendor of the stall, or with no stall an admin. */
export async function addMember(
  server: Reachable,
  admin: Caller,
  event: Event,
  stall?: Stall,
): Promise<Member> {
  const role = stall ? "vendor" : "admin";
  const invited_email = newEmail(role);
  const membership = await admin.call("invite", {
    event_id: event.id,
    invited_email,
    role,
    stall_id: stall?.id,
  });
  return { ...(await signIn(server, invited_email)), membership };
}

/** A new event with its admin, and one stall with its vendor. */
export async function setUpFestival(server: Reachable, details: Partial<NewEvent> = {}): Promise<Festival> {
  const admin = await signIn(server, newEmail("admin"));
  const event = await createEvent(admin, details);
  const stall = await admin.call("createStall", { event_id: event.id, name: "Beer Tent" });
  return { event, stall, admin, vendor: await addMember(server, admin, event, stall) };
}
