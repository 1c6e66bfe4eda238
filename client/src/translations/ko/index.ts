import type { en } from "../en";
import { account, accountFieldProblems, accountProblems } from "./accounts";
import { admin } from "./admin";
import { alerts, calendar } from "./alerts";
import { common, dates, fieldProblems, problems } from "./common";
import { courses, myCourses } from "./courses";
import { feedback } from "./feedback";
import { addresses, cart, checkout, market, marketFieldProblems, marketProblems } from "./market";
import { orders, shop } from "./orders";
import { news } from "./news";
import { shell } from "./shell";

export const ko: typeof en = {
  common,
  dates,
  shell,
  account,
  alerts,
  calendar,
  feedback,
  admin,
  courses,
  myCourses,
  news,
  market,
  cart,
  checkout,
  addresses,
  orders,
  shop,
  problems: { ...problems, ...accountProblems, ...marketProblems },
  fieldProblems: { ...fieldProblems, ...accountFieldProblems, ...marketFieldProblems },
};
