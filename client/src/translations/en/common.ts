export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  share: "Share",
  clear: "Clear",
  clearSearch: "Clear search",
  retry: "Try again",
  loading: "Loading…",
  loadFailed: "This could not be loaded",
  refresh: "Refresh",
  lastUpdated: "Last updated {{time}}",
  offline: "Offline. Showing what was saved; alerts, orders and feedback wait until you are back.",
  sampleData: "Sample data: this city is made up.",
  staleSources: "Some sources may be out of date",
  andMore: "{{names}} and {{count}} more",
  see: "See",
  copied: "Copied. Paste it anywhere to share.",
  cannotShare: "This browser can neither share nor copy.",
  cannotOpen: "The page could not be opened.",
  discardQuestion: "Discard what you typed?",
  discard: "Discard",
  signIn: "Sign in",
  signInNeeded: "Sign in to use this",
  staffOnly: "This screen is for staff",
  won: "₩{{amount}}",
};

export const dates = {
  weekdays: "Sun Mon Tue Wed Thu Fri Sat",
  months: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
  monthDay: "{{month}} {{day}}",
  withWeekday: "{{weekday}}, {{date}}",
  withYear: "{{date}}, {{year}}",
  today: "Today",
  tomorrow: "Tomorrow",
  yesterday: "Yesterday",
};

export const problems = {
  unreachable: "The server cannot be reached. Saved lists stay; changes wait until it is back.",
  internal: "Something went wrong. Please try again.",
  invalid: "Please check what you entered.",
  notFound: "This is no longer there.",
  tooLarge: "That is too large.",
  tooManyRequests: "Too many attempts. Please wait a little.",
  signInRequired: "Please sign in again.",
};

export const fieldProblems = {
  invalid: "Please check this.",
  required: "Please fill this in.",
  tooShort: "This is too short.",
  tooLong: "This is too long.",
};
