export const common = {
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  share: "Share",
  clear: "Clear",
  clearSearch: "Clear search",
  showMore: "Show more",
  retry: "Try again",
  loading: "Loading…",
  loadFailed: "This could not be loaded",
  refresh: "Refresh",
  offline: "Offline. Showing what was saved; alerts, orders and feedback need a connection.",
  copied: "Copied. Paste it anywhere to share.",
  cannotShare: "This browser can neither share nor copy.",
  cannotOpen: "The page could not be opened.",
  discardQuestion: "Discard what you typed?",
  discard: "Discard",
  signIn: "Sign in",
  signInNeeded: "Sign in to use this",
  staffOnly: "This screen is for staff",
};

export const problems = {
  unreachable: "The server cannot be reached. Saved lists stay; try changes again when it is back.",
  internal: "Something went wrong. Please try again.",
  invalid: "Please check what you entered.",
  notFound: "This is no longer there.",
  tooLarge: "That is too large.",
  unavailable: "The server is having trouble. Please try again in a moment.",
  tooManyRequests: "Too many attempts. Please wait a little.",
  signInRequired: "Please sign in again.",
};

export const fieldProblems = {
  invalid: "Please check this.",
  required: "Please fill this in.",
  tooShort: "This is too short.",
  tooLong: "This is too long.",
};
