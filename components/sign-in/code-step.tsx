import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useAction } from "@/hooks/use-action";
import { usePhone } from "@/hooks/use-phone";
import { Refused } from "@/lib/api/errors";

import { Button } from "../ui/button";
import { errorMessage } from "../ui/error-message";
import { Text } from "../ui/text";
import { toast } from "../ui/toast";
import { code_length, CodeBoxes } from "./code-boxes";
import { StepHeading } from "./step-heading";

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { session } = usePhone();
  const [code, setCode] = useState("");
  const [problem, setProblem] = useState<string>();

  const verify = useAction(
    (digits: string) => session.verifyCode(email, digits),
    (error) => {
      setProblem(errorMessage(error));
      // A code that never reached the server is still good for another try.
      if (error instanceof Refused) setCode("");
    },
  );

  function type(digits: string): void {
    setCode(digits);
    setProblem(undefined);
    if (digits.length === code_length && digits !== code) verify.run(digits);
  }

  async function resend(): Promise<void> {
    await session.requestCode(email);
    type("");
    toast("A new code is on its way");
  }

  return (
    <>
      <StepHeading title="Check your e-mail" message={`We sent a code to ${email}`} />
      <CodeBoxes code={code} error={problem} onChange={type} />
      <Button
        label="Sign in"
        busy={verify.busy}
        disabled={code.length < code_length}
        onPress={() => verify.run(code)}
      />
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-2">
        <Button size="small" variant="quiet" label="Send a new code" onPress={resend} />
        <Button size="small" variant="quiet" label="Change e-mail" onPress={onBack} />
      </View>
      <Text variant="caption" className="text-center">
        Running the server yourself? Until mail is set up, it prints the code in its terminal.
      </Text>
    </>
  );
}
