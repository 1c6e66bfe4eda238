import type { Problem } from "@local-courses/core/schemas/common";

/** A request that is understood and declined. The app translates `code`; `message` is for API users. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 503,
    readonly code: string,
    message: string,
    readonly fields?: Problem["fields"],
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal => new Refusal(404, "notFound", `No such ${what}`);
