import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { useAction } from "@/hooks/use-action";

import { Banner } from "./banner";
import { Button } from "./button";
import { errorMessage } from "./error-message";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface ConfirmDialogProps {
  /** True by default, for a dialog that is mounted only while it is open. */
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  needsConnection?: boolean;
  /** The dialog waits for a promise. It shows a rejection and stays; otherwise it calls `onClose`. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmDialog({ visible = true, ...props }: ConfirmDialogProps): ReactNode {
  return visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive, onConfirm, onClose } = props;
  const [problem, setProblem] = useState<string | null>(null);
  const confirm = useAction(
    async () => {
      setProblem(null);
      await onConfirm();
      onClose();
    },
    (error) => setProblem(errorMessage(error)),
  );

  return (
    <Overlay label={title} onClose={() => confirm.busy || onClose()} className="justify-center px-5 pb-6">
      <View className="w-full max-w-[400px] shrink gap-5 rounded-3xl border border-border bg-surface p-5">
        <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
          <Text role="heading" aria-level={2} className="text-xl font-bold">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          {props.children}
          {problem && <Banner tone="error" title={problem} />}
        </ScrollView>
        <View className="gap-2">
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            busy={confirm.busy}
            needsConnection={props.needsConnection}
            onPress={confirm.run}
          />
          <Button label={cancelLabel} variant="secondary" disabled={confirm.busy} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}
