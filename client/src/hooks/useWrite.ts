import { useMutation } from "@tanstack/react-query";
import { showProblem } from "../services/problemText";
import { confirm, type Question } from "../stores/confirmation";
import { useConnected } from "../stores/connection";

export interface Write {
  onPress(): void;
  busy: boolean;
  disabled: boolean;
}

/** A button's props for a change on the server: off while offline, and a failure shows as a toast. */
export function useWrite(write: () => Promise<unknown>, question?: Question): Write {
  const { mutate, isPending } = useMutation({
    // The write as it was when pressed: the screen may move on while the question is open.
    mutationFn: (pressed: typeof write) => pressed(),
    onError: showProblem,
  });
  return {
    async onPress() {
      if (!question || (await confirm(question))) mutate(write);
    },
    busy: isPending,
    disabled: !useConnected(),
  };
}
