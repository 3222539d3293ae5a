import { useRef, useState } from "react";

export interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
}

/** Runs `task` at a press. While its promise is open, further presses do nothing. */
export function useAction<Input = void>(
  task: (input: Input) => unknown,
  onError: (error: unknown) => void,
): Action<Input> {
  const [busy, setBusy] = useState(false);
  // A second press can come before the render that shows the first.
  const running = useRef(false);

  function run(input: Input): void {
    if (running.current) return;
    const result = task(input);
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(onError).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { run, busy };
}
