import type { FailureKind } from "@local-courses/core/rules/failureKinds";

export type { FailureKind };

/** A source could not be read. The message is the reason that the operator sees in the scrape log. */
export class SourceFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
  }
}
