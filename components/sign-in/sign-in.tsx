import { type ReactNode, useState } from "react";

import { SessionNotice } from "../shell/session-notice";
import { Card } from "../ui/card";
import { Screen } from "../ui/screen";
import { BrandPanel } from "./brand-panel";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignIn(): ReactNode {
  const [{ email, sent }, setStep] = useState({ email: "", sent: false });
  return (
    <Screen width="form" contentClassName="max-w-[460px] justify-center py-4">
      <BrandPanel />
      <SessionNotice />
      <Card className="gap-4 rounded-3xl p-5">
        {sent ? (
          <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
        ) : (
          <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, sent: true })} />
        )}
      </Card>
    </Screen>
  );
}
