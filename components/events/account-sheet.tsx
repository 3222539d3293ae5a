import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { type AppearanceChoice, chooseAppearance, useAppearance } from "@/hooks/use-appearance";
import { useOnline, usePhone } from "@/hooks/use-phone";

import { Button } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { Chips } from "../ui/chips";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { FieldFrame } from "../ui/form/field-frame";
import { optionsOf } from "../ui/options";
import { Sheet } from "../ui/sheet";
import { toastError } from "../ui/toast";

const appearances = optionsOf<AppearanceChoice>({ system: "System", light: "Light", dark: "Dark" });

const signOuts = {
  here: { label: "Sign out", message: "You'll need a connection to sign in again." },
  everywhere: {
    label: "Sign out everywhere",
    message: "Every phone and browser that uses your account is signed out. Do this if one is lost.",
  },
};

export function AccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { session, outbox } = usePhone();
  const { user, server_url } = useStore(session.state);
  const holdsRecords = useStore(outbox.state, ({ pending }) => pending > 0);
  const offline = !useOnline();
  const appearance = useAppearance();
  const [asking, setAsking] = useState<keyof typeof signOuts | null>(null);

  return (
    <Sheet title="Account" onClose={onClose}>
      <Card>
        <Fact label="E-mail" value={user?.email ?? ""} />
        <Fact label="Server" value={server_url} />
      </Card>
      <FieldFrame label="Appearance">
        <Chips
          wrap
          label="Appearance"
          options={appearances}
          value={appearance}
          onChange={(choice) => chooseAppearance(choice).catch(toastError)}
        />
      </FieldFrame>
      <Button
        variant="secondary"
        icon="logout"
        label={signOuts.here.label}
        onPress={() => setAsking("here")}
      />
      <Button
        variant="danger-soft"
        label={signOuts.everywhere.label}
        needsConnection={offline}
        onPress={() => setAsking("everywhere")}
      />
      {asking && (
        <ConfirmDialog
          destructive
          title={`${signOuts[asking].label}?`}
          message={
            signOuts[asking].message +
            (holdsRecords ? " Records that haven't synced stay on this phone." : "")
          }
          confirmLabel={signOuts[asking].label}
          onConfirm={() => session.signOut({ everywhere: asking === "everywhere" })}
          onClose={() => setAsking(null)}
        />
      )}
    </Sheet>
  );
}
