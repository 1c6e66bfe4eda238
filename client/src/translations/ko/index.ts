import type { en } from "../en";
import { common, dates, fieldProblems, problems } from "./common";
import { courses } from "./courses";
import { shell } from "./shell";

export const ko: typeof en = {
  common,
  dates,
  shell,
  courses,
  problems: { ...problems },
  fieldProblems: { ...fieldProblems },
};
