import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { useLive } from "@/hooks/use-live";

import { Section } from "../ui/card";
import type { IconName } from "../ui/icon";
import { ListRow } from "../ui/list-row";

interface Step {
  done: boolean;
  icon: IconName;
  title: string;
  subtitle: string;
  href: Href;
}

/** What a new event still lacks before its first sale. */
export function NextSteps({ has_stalls }: { has_stalls: boolean }): ReactNode {
  const memberships = useLive("listMemberships", {}).data?.memberships;
  const cards = useLive("listCards", { limit: 1 }).data?.cards;
  if (!memberships || !cards) return null;

  const steps: Step[] = [
    {
      done: has_stalls,
      icon: "storefront-outline",
      title: "Add a stall",
      subtitle: "One for each bar or stand",
      href: "/desk/stalls",
    },
    {
      done: memberships.some(({ role }) => role === "vendor"),
      icon: "account-plus-outline",
      title: "Invite a vendor",
      subtitle: "They write the menu and take payments",
      href: "/desk/stalls",
    },
    {
      done: cards.length > 0,
      icon: "credit-card-plus-outline",
      title: "Link the first card",
      subtitle: "Give a guest a card with money on it",
      href: "/desk/link",
    },
  ];
  const open = steps.filter(({ done }) => !done);
  if (open.length === 0) return null;
  return (
    <Section title="Next steps">
      {open.map(({ icon, title, subtitle, href }) => (
        <ListRow key={title} {...{ icon, title, subtitle }} onPress={() => router.push(href)} />
      ))}
    </Section>
  );
}
