import type { Migration } from "kysely";
import * as sources from "./001-sources";
import * as courses from "./002-courses";
import * as news from "./003-news";
import * as accounts from "./004-accounts";
import * as market from "./005-market";
import * as courseDetails from "./006-course-details";
import * as newsStories from "./007-news-stories";
import * as receiptsAndDevices from "./008-receipts-and-devices";
import * as paymentReturn from "./009-payment-return";
import * as followStates from "./010-follow-states";
import * as operator from "./011-operator";
import * as oneOpenOrder from "./012-one-open-order";

/** A released migration never changes: a new format is a new entry at the end. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-sources": sources,
  "002-courses": courses,
  "003-news": news,
  "004-accounts": accounts,
  "005-market": market,
  "006-course-details": courseDetails,
  "007-news-stories": newsStories,
  "008-receipts-and-devices": receiptsAndDevices,
  "009-payment-return": paymentReturn,
  "010-follow-states": followStates,
  "011-operator": operator,
  "012-one-open-order": oneOpenOrder,
};
