export const account = {
  title: "Account",
  username: "Username",
  password: "Password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  signUp: "Create account",
  signInIntro: "Sign in for alerts, orders and feedback.",
  signUpIntro: "A username and a password are all it takes.",
  usernameHint: "At least {{min}} letters or digits, with no spaces",
  passwordHint: "At least {{min}} characters",
  toSignUp: "New here? Create an account",
  toSignIn: "I already have an account",
  forgotten: "Forgot your password? The app's operator can give you a new one.",
  signOut: "Sign out",
  signedOut: "You are signed out.",
  changePassword: "Change password",
  currentPassword: "Current password",
  newPassword: "New password",
  passwordChanged: "Password changed. Other devices are signed out.",
  delete: "Delete account",
  deleteQuestion: "Delete your account?",
  deleteBody:
    "Your alerts, addresses, cart and feedback are deleted for good. Orders are kept for accounting, without your name, phone or address.",
  deleted: "Your account is deleted.",
  forgetFollows: "Stop alerts on this device",
  forgetFollowsDetail: "They return when you sign in",
};

export const accountProblems = {
  tooManyAttempts: "Too many wrong passwords. Please try again in a minute.",
  onlyStaff: "This is the only staff account. Make another one before deleting it.",
  postChanged: "The author has just changed this post. Read it again, then save.",
  removalChanged: "The source's list has changed since. Look at the log again.",
  keyReused:
    "Your earlier try was saved, without your latest changes. Check it before sending again.",
  ordersUnderWay:
    "An order is still on its way. Cancel it in Orders or wait until you have it, then delete your account.",
  staffOnly: "Only staff can do this.",
  courseClosed: "Registration for this course has ended.",
  tooManyAlerts: "You have as many keyword alerts as allowed. Delete one first.",
};

export const accountFieldProblems = {
  wrongCredentials: "The username or password is wrong.",
  badCharacters: "This has a character that cannot be saved.",
  badUsername: "Use letters, digits and . _ @ + - only.",
  usernameTaken: "Someone has this username already.",
  wrongPassword: "This is not your current password.",
  alertExists: "You already have this alert.",
};
