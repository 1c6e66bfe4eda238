import { en as shared } from "@local-courses/core/wording/en/index";
import { account, accountFieldProblems, accountProblems } from "./accounts";
import { admin } from "./admin";
import { alerts, calendar } from "./alerts";
import { common, fieldProblems, problems } from "./common";
import { feedback } from "./feedback";
import { addresses, cart, checkout, market, marketFieldProblems, marketProblems } from "./market";
import { corrections, operatingFieldProblems, operator, sources } from "./operating";
import { orders, shop } from "./orders";
import { news } from "./news";
import { shell } from "./shell";

export const en = {
  ...shared,
  common: { ...shared.common, ...common },
  shell: { ...shared.shell, ...shell },
  account,
  alerts,
  calendar,
  feedback,
  admin,
  sources,
  corrections,
  operator,
  news,
  market: { ...shared.market, ...market },
  cart: { ...shared.cart, ...cart },
  checkout,
  addresses,
  orders,
  shop,
  problems: { ...problems, ...accountProblems, ...marketProblems },
  fieldProblems: {
    ...fieldProblems,
    ...accountFieldProblems,
    ...marketFieldProblems,
    ...operatingFieldProblems,
  },
};
