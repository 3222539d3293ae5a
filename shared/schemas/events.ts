import { z } from "zod";

import { isCurrency } from "../currency";
import { email, id, name, orNull, timestamp, userId } from "./fields";

const role = z.enum(["admin", "vendor"]);
export type Role = z.infer<typeof role>;

const closePolicy = z.enum(["refund", "carry_over"]);
export type ClosePolicy = z.infer<typeof closePolicy>;

export const event = z.object({
  id,
  name,
  currency: z.string(),
  starts_at: timestamp,
  ends_at: timestamp,
  status: z.enum(["draft", "live", "closed"]),
  close_policy: closePolicy.nullable(),
  practice: z.boolean(),
});
export type Event = z.infer<typeof event>;

export const newEvent = z
  .object({
    name,
    currency: z.string().trim().toUpperCase().refine(isCurrency, "must be an ISO 4217 code, such as EUR"),
    starts_at: timestamp,
    ends_at: timestamp,
    practice: z.boolean().default(false),
  })
  .refine(({ starts_at, ends_at }) => starts_at <= ends_at, {
    path: ["ends_at"],
    error: "must not be before the start",
  });
export type NewEvent = z.input<typeof newEvent>;

/** Going live also reopens a closed event. */
export const eventStatusChange = z.discriminatedUnion("status", [
  z.object({ status: z.literal("live") }),
  z.object({ status: z.literal("closed"), close_policy: closePolicy }),
]);
export type EventStatusChange = z.infer<typeof eventStatusChange>;

export const stall = z.object({ id, event_id: id, name, active: z.boolean() });
export type Stall = z.infer<typeof stall>;

export const stallName = z.object({ name });

export const stallList = z.object({ stalls: z.array(stall) });

export const membership = z.object({
  id,
  event_id: id,
  user_id: userId,
  role,
  stall_id: id.nullable(),
  stall_name: name.nullable(),
  invited_email: email,
  status: z.enum(["invited", "active", "removed"]),
});
export type Membership = z.infer<typeof membership>;

export const invitation = z
  .object({ invited_email: email, role, stall_id: orNull(id) })
  .refine(({ role, stall_id }) => (role === "vendor") === (stall_id !== null), {
    path: ["stall_id"],
    error: "is needed for a vendor, and not for an admin",
  });

export const membershipList = z.object({ memberships: z.array(membership) });

const eventWithMemberships = event.extend({ memberships: z.array(membership) });
export type EventWithMemberships = z.infer<typeof eventWithMemberships>;

export const eventList = z.object({ events: z.array(eventWithMemberships) });
