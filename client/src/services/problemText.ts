import { t } from "i18next";
import { problemOf } from "./api";
import { askToSignIn } from "./signInFlow";
import { showToast } from "./toast";

/** A code is worded once, in either group: a refusal may show beside an input or as a toast. */
function translate(...keys: string[]): string {
  // The codes come from the server, so the compiler cannot check them.
  return t(keys as never);
}

/** Why a call failed, in the resident's language. */
export function problemText(error: unknown): string {
  const { code } = problemOf(error);
  return translate(`problems.${code}`, `fieldProblems.${code}`, "problems.internal");
}

/** What is wrong with one input, given the code that its schema or the server reported. */
export const fieldProblemText = (code: string): string =>
  translate(`fieldProblems.${code}`, `problems.${code}`, "fieldProblems.invalid");

export const showProblem = (error: unknown): void => showToast(problemText(error));

/** As `showProblem`, but an action that an expired token stopped resumes after signing in. */
export function resumeOrShowProblem(error: unknown, action: () => void): void {
  if (problemOf(error).code === "signInRequired") askToSignIn(action);
  else showProblem(error);
}
