import { later, type StackScreens } from "./stackScreen";

export const ACCOUNT_SCREENS: StackScreens = {
  SignIn: { component: later("SignIn"), title: "common.signIn", path: "sign-in" },
  SignUp: { component: later("SignUp"), title: "account.signUp", path: "sign-up" },
  ChangePassword: {
    component: later("ChangePassword"),
    title: "account.changePassword",
    path: "settings/password",
    access: "resident",
  },
  Alerts: { component: later("Alerts"), title: "shell.alerts", path: "alerts", access: "resident" },
  NewKeywordAlert: {
    component: later("NewKeywordAlert"),
    title: "alerts.addKeyword",
    path: "alerts/new",
    access: "resident",
  },
  KeywordMatches: {
    component: later("KeywordMatches"),
    title: "alerts.matches",
    path: "alerts/matches/:id",
    access: "resident",
  },
  Feedback: {
    component: later("Feedback"),
    title: "shell.feedback",
    path: "feedback",
    access: "resident",
  },
  WriteFeedback: {
    component: later("WriteFeedback"),
    title: "feedback.write",
    path: "feedback/new",
    access: "resident",
  },
  EditFeedback: {
    component: later("EditFeedback"),
    title: "feedback.editTitle",
    path: "feedback/:id/edit",
    access: "resident",
  },
  Admin: { component: later("Admin"), title: "shell.admin", path: "admin", access: "staff" },
  AdminScrapeLog: {
    component: later("AdminScrapeLog"),
    title: "admin.scrapeLog",
    path: "admin/scrape-log",
    access: "staff",
  },
  AdminNews: {
    component: later("AdminNews"),
    title: "admin.news",
    path: "admin/news",
    access: "staff",
  },
  AdminFeedback: {
    component: later("AdminFeedback"),
    title: "admin.answers",
    path: "admin/feedback",
    access: "staff",
  },
  AnswerFeedback: {
    component: later("AnswerFeedback"),
    title: "admin.answers",
    path: "admin/feedback/:id",
    access: "staff",
  },
};
