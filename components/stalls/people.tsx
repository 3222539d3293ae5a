import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { z } from "zod";

import { useChange } from "@/hooks/use-api";
import { useLive } from "@/hooks/use-live";
import { useOnline, usePhone, useWorkplace } from "@/hooks/use-phone";
import { invitation, type Membership } from "@/shared/schemas/events";

import { Button, IconButton } from "../ui/button";
import { Section } from "../ui/card";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { EmailField } from "../ui/form/fields";
import { FormSheet } from "../ui/form/form-sheet";
import { ListRow } from "../ui/list-row";
import { QueryView } from "../ui/query-view";
import { Text } from "../ui/text";
import { toast } from "../ui/toast";

const inviteForm = z.object({ invited_email: invitation.shape.invited_email });

/** A stall's vendors, or with no stall the event's admins. */
export function People({ stall_id }: { stall_id: string | null }): ReactNode {
  const { api, session, sync } = usePhone();
  const event_id = useWorkplace().event.id;
  const own_id = useStore(session.state, ({ user }) => user?.id);
  const online = useOnline();
  const query = useLive("listMemberships", {});
  const [inviting, setInviting] = useState(false);
  const [removing, setRemoving] = useState<Membership | null>(null);
  const role = stall_id ? "vendor" : "admin";

  // A change to the user's own roles shows on this phone only after a pull.
  const invite = useChange(async ({ invited_email }: z.infer<typeof inviteForm>) => {
    const { user_id } = await api("invite", { event_id, invited_email, role, stall_id });
    if (user_id === own_id) await sync.now();
    toast(`Invited ${invited_email}`);
  });
  const remove = useChange(async ({ id, user_id }: Membership) => {
    await api("removeMembership", { event_id, membership_id: id });
    if (user_id === own_id) await sync.now();
  });

  function rowOf(member: Membership): ReactNode {
    const { id, invited_email, status, user_id } = member;
    return (
      <ListRow
        key={id}
        icon={status === "invited" ? "email-outline" : "account-outline"}
        tone={status === "invited" ? "muted" : "primary"}
        title={invited_email}
        subtitle={user_id === own_id ? "You" : status === "invited" ? "Invited, not signed in yet" : "Active"}
        actions={
          <IconButton
            icon="account-remove-outline"
            label={`Remove ${invited_email}`}
            needsConnection={!online}
            onPress={() => setRemoving(member)}
          />
        }
      />
    );
  }

  return (
    <Section
      title={stall_id ? "Vendors" : "Admins"}
      action={
        <Button
          size="small"
          variant="soft"
          label={`Invite ${role}`}
          needsConnection={!online}
          onPress={() => setInviting(true)}
          className="shrink"
        />
      }
    >
      <QueryView query={query}>
        {({ memberships }) => {
          const members = memberships.filter((member) => member.stall_id === stall_id);
          return members.length > 0 ? (
            members.map(rowOf)
          ) : (
            <Text tone="muted">Nobody sells here yet. Invite a vendor by e-mail.</Text>
          );
        }}
      </QueryView>
      <FormSheet
        visible={inviting}
        title={`Invite ${role}`}
        schema={inviteForm}
        initialValues={{ invited_email: "" }}
        submitLabel="Send invitation"
        needsConnection={!online}
        onSubmit={invite.mutateAsync}
        onClose={() => setInviting(false)}
      >
        <EmailField
          autoFocus
          name="invited_email"
          label="E-mail"
          autoComplete="off"
          hint={
            stall_id
              ? "They sign in with this address and find the stall waiting."
              : "An admin can do all that you can, money included."
          }
        />
      </FormSheet>
      {removing && (
        <ConfirmDialog
          destructive
          title={`Remove this ${role}?`}
          message={`${removing.invited_email} is signed out of ${removing.stall_name ?? "this event"} at their next sync. Records on their phone still arrive.`}
          confirmLabel="Remove"
          needsConnection={!online}
          onConfirm={() => remove.mutateAsync(removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
