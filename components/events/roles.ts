import type { Membership, Role } from "@/shared/schemas/events";

import type { IconName } from "../ui/icon";

export const roleIcons: Record<Role, IconName> = {
  admin: "shield-account-outline",
  vendor: "storefront-outline",
};

export function placeOf({ role, stall_name }: Pick<Membership, "role" | "stall_name">): string {
  return role === "admin" ? "Admin" : `Vendor · ${stall_name}`;
}
