import { type ReactNode, useState } from "react";
import { Image, View } from "react-native";

import { SessionNotice } from "../shell/session-notice";
import { Card } from "../ui/card";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignIn(): ReactNode {
  const [{ email, sent }, setStep] = useState({ email: "", sent: false });
  return (
    <Screen width="form" contentClassName="max-w-[460px] justify-center gap-4 py-8">
      <View className="mb-3 items-center gap-1">
        <Image
          aria-hidden
          source={require("@/assets/images/icon.png")}
          style={{ width: 76, height: 76, borderRadius: 20, marginBottom: 12 }}
        />
        <Text variant="figure" role="heading" aria-level={1}>
          Tapline
        </Text>
        <Text tone="muted" className="text-center">
          Tap to pay, with or without signal
        </Text>
      </View>
      <SessionNotice />
      <Card className="gap-4 rounded-3xl py-5">
        {sent ? (
          <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
        ) : (
          <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, sent: true })} />
        )}
      </Card>
    </Screen>
  );
}
