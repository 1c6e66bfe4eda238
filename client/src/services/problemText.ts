import { t } from "i18next";
import { problemOf } from "./api";
import { showToast } from "./toast";

function translate(group: "problems" | "fieldProblems", code: string, fallback: string): string {
  // The codes come from the server, so the compiler cannot check them.
  return t([`${group}.${code}`, `${group}.${fallback}`] as never);
}

/** Why a call failed, in the resident's language. */
export const problemText = (error: unknown): string =>
  translate("problems", problemOf(error).code, "internal");

/** What is wrong with one input, given the code that its schema or the server reported. */
export const fieldProblemText = (code: string): string =>
  translate("fieldProblems", code, "invalid");

export const showProblem = (error: unknown): void => showToast(problemText(error));
