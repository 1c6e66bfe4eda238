import { CourseDetail } from "../screens/courseDetail/CourseDetail";
import { ACCOUNT_SCREENS } from "./accountScreens";
import { MARKET_SCREENS } from "./marketScreens";
import { later, type StackScreens } from "./stackScreen";

export const STACK_SCREENS: StackScreens = {
  CourseDetail: { component: CourseDetail, title: "courses.detailTitle", path: "courses/:id" },
  Settings: { component: later("Settings"), title: "shell.settings", path: "settings" },
  About: { component: later("About"), title: "shell.about", path: "about" },
  Licences: { component: later("Licences"), title: "shell.licences", path: "licences" },
  ...ACCOUNT_SCREENS,
  ...MARKET_SCREENS,
};
