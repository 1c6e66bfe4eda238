import { account, accountFieldProblems, accountProblems, alerts, calendar } from "./accounts";
import { admin } from "./admin";
import { common, dates, fieldProblems, problems } from "./common";
import { courses } from "./courses";
import { feedback } from "./feedback";
import { shell } from "./shell";

export const en = {
  common,
  dates,
  shell,
  account,
  alerts,
  calendar,
  feedback,
  admin,
  courses,
  problems: { ...problems, ...accountProblems },
  fieldProblems: { ...fieldProblems, ...accountFieldProblems },
};
