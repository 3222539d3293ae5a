import { useEffect, useState } from "react";

const pause_ms = 250;

/** Typed text as it stood at the last pause, so that a search isn't sent for every letter. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pause_ms);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
