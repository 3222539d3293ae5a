import { type ReactNode, useState } from "react";

import { useEventStatus } from "@/hooks/use-event-status";
import { useLive } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useOnline, useWorkplace } from "@/hooks/use-phone";
import type { ClosePolicy } from "@/shared/schemas/events";

import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { Chips } from "../ui/chips";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { optionsOf } from "../ui/options";
import { Text } from "../ui/text";

const policyNames: Record<ClosePolicy, string> = { refund: "Refund", carry_over: "Carry over" };

const policyWords: Record<ClosePolicy, string> = {
  refund: "Guests get their money back. Refund each card below, with or without the card.",
  carry_over:
    "Cards keep their money. At your next event in this currency, tap them under Link card. You can still refund any of them.",
};

/** What is left on the cards, and the choice of what becomes of it. */
export function Closing(): ReactNode {
  const { name, close_policy } = useWorkplace().event;
  const money = useMoney();
  const online = useOnline();
  const books = useLive("books", {}).data;
  const setStatus = useEventStatus();
  const [chosen, setChosen] = useState<ClosePolicy>("refund");
  const [asking, setAsking] = useState(false);

  return (
    <Card>
      {books && <Fact strong label="Left on cards" value={money(books.on_cards_minor)} />}
      {books && books.owed_minor !== 0 && <Fact label="Owed to guests" value={money(books.owed_minor)} />}
      {close_policy ? (
        <Badge large icon="lock-outline" label={`Closed · ${policyNames[close_policy]}`} />
      ) : (
        <Chips<ClosePolicy>
          wrap
          label="Remaining balances"
          options={optionsOf(policyNames)}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <Text tone="muted">{policyWords[close_policy ?? chosen]}</Text>
      {close_policy ? (
        <Button
          variant="secondary"
          label="Reopen event"
          needsConnection={!online}
          onPress={() => setStatus({ status: "live" })}
        />
      ) : (
        <Button label="Close event" needsConnection={!online} onPress={() => setAsking(true)} />
      )}
      <ConfirmDialog
        visible={asking}
        title={`Close ${name}?`}
        message="Tills stop selling at their next sync. Sales that they already hold still arrive, and you can reopen."
        confirmLabel={`Close and ${policyNames[chosen].toLowerCase()}`}
        needsConnection={!online}
        onConfirm={() => setStatus({ status: "closed", close_policy: chosen })}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
