import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useChange } from "@/hooks/use-api";
import { useLive } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useOnline, usePhone, useWorkplace } from "@/hooks/use-phone";
import { type Finding, reviewRequest } from "@/shared/schemas/reports";

import { CardRow } from "../cards/card-row";
import { LastUpdated } from "../organise/last-updated";
import { dotted, timeOf } from "../organise/words";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, Section } from "../ui/card";
import { TextField } from "../ui/form/fields";
import { FormSheet } from "../ui/form/form-sheet";
import { QueryView } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { Tile } from "../ui/tile";
import { Chain } from "./chain";
import { explain, findingLooks } from "./finding-words";

export function FindingDetail(): ReactNode {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const { api } = usePhone();
  const event_id = useWorkplace().event.id;
  const online = useOnline();
  const query = useLive("getFinding", { uid });
  const review = useChange(({ note }: { note: string }) => api("reviewFinding", { event_id, uid, note }));
  const [reviewing, setReviewing] = useState(false);
  const reviewable = query.data && query.data.kinds.length > 0 && !query.data.review;

  return (
    <Screen
      title="Card to review"
      leave="back"
      scroll={false}
      footer={
        reviewable && (
          <Button
            icon="check"
            label="Mark reviewed"
            needsConnection={!online}
            onPress={() => setReviewing(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(finding) => (
          <Chain
            card_uid={uid}
            header={
              <>
                <LastUpdated query={query} />
                <Summary finding={finding} />
                <Section title="The card's chain" />
              </>
            }
          />
        )}
      </QueryView>
      <FormSheet
        visible={reviewing}
        title="Mark reviewed"
        schema={reviewRequest.pick({ note: true })}
        initialValues={{ note: "" }}
        submitLabel="Save note"
        needsConnection={!online}
        onSubmit={review.mutateAsync}
        onClose={() => setReviewing(false)}
      >
        <TextField
          multiline
          name="note"
          label="Note"
          hint="What you found or did. No money moves, and the card comes back if its findings change."
        />
      </FormSheet>
    </Screen>
  );
}

function Summary({ finding: { card, card_uid, kinds, review } }: { finding: Finding }): ReactNode {
  return (
    <>
      {card ? (
        <CardRow card={card} />
      ) : (
        <Banner
          tone="muted"
          title={`Card ${card_uid}`}
          message="It has records, but the server knows of no link for it."
        />
      )}
      {kinds.length === 0 && (
        <Banner tone="success" title="Nothing left to review" message="This card's records add up." />
      )}
      {review && (
        <Banner
          tone="success"
          title={dotted(`Reviewed ${timeOf(review.at)}`, review.reviewer_email)}
          message={review.note}
        />
      )}
      {kinds.map((found) => (
        <Advice key={found.kind} found={found} />
      ))}
    </>
  );
}

function Advice({ found }: { found: Finding["kinds"][number] }): ReactNode {
  const { name, happened, todo } = explain(found, useMoney());
  const { icon, tone } = findingLooks[found.kind];
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Tile icon={icon} tone={tone} />
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
        </Text>
      </View>
      <Text>{happened}</Text>
      <Text variant="label" tone="muted" className="mt-1">
        What to do
      </Text>
      <Text>{todo}</Text>
      {found.kind === "waiting_for_till" && (
        <Button
          size="small"
          variant="soft"
          label="See the tills"
          onPress={() => router.dismissTo("/desk/reconciliation?show=tills")}
        />
      )}
    </Card>
  );
}
