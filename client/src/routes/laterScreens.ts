// One chunk for all of them: whatever two chunks share, Expo puts into the first load.
export { About } from "../screens/about/About";
export { Admin } from "../screens/admin/Admin";
export { AdminFeedback } from "../screens/adminFeedback/AdminFeedback";
export { AdminNews } from "../screens/adminNews/AdminNews";
export { AdminScrapeLog } from "../screens/adminScrapeLog/AdminScrapeLog";
export { Alerts } from "../screens/alerts/Alerts";
export { AnswerFeedback } from "../screens/answerFeedback/AnswerFeedback";
export { ChangePassword } from "../screens/changePassword/ChangePassword";
export { EditFeedback } from "../screens/editFeedback/EditFeedback";
export { Feedback } from "../screens/feedback/Feedback";
export { KeywordMatches } from "../screens/keywordMatches/KeywordMatches";
export { Licences } from "../screens/licences/Licences";
export { NewKeywordAlert } from "../screens/newKeywordAlert/NewKeywordAlert";
export { Settings } from "../screens/settings/Settings";
export { SignIn } from "../screens/signIn/SignIn";
export { SignUp } from "../screens/signUp/SignUp";
export { WriteFeedback } from "../screens/writeFeedback/WriteFeedback";
