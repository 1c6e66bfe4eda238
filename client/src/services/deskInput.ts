/** A phone's own controls need no help. */
export function supportDeskInput(): void {}
