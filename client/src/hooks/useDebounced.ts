import { useEffect, useState } from "react";

const TYPING_PAUSE = 250;

/** Typed text, once the typing pauses. Clearing it takes effect at once. */
export function useDebounced(text: string): string {
  const [settled, setSettled] = useState(text);
  if (text === "" && settled !== "") setSettled("");
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
