import { create } from "zustand";

export interface Question {
  title: string;
  body?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, where "Cancel" would be ambiguous. */
  refusal?: string;
}

export const useConfirmation = create<{
  question: (Question & { answer(yes: boolean): void }) | null;
}>(() => ({ question: null }));

export const withdrawQuestion = (): void => useConfirmation.getState().question?.answer(false);

/** Asks in the app's own dialog, since `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmation.setState({ question: null });
      resolve(yes);
    };
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
