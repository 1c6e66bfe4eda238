/** A mistake that the operator can fix. The CLI prints its message with no stack trace. */
export class SetupError extends Error {}
