import { randomUUID } from "node:crypto";
import { MAX_KEYWORD_ALERTS } from "@local-courses/core/rules/accountLimits";
import { isSameAlert } from "@local-courses/core/rules/keywordMatch";
import { toIso } from "@local-courses/core/rules/koreaTime";
import type { KeywordAlert, KeywordAlertInput } from "@local-courses/core/schemas/alert";
import type { Context } from "../../context";
import {
  deleteKeywordAlert,
  insertKeywordAlert,
  keywordAlertsOf,
} from "../../models/accounts/keywordAlerts";
import { lockUser } from "../../models/accounts/users";
import { inTransaction } from "../../models/database";
import { signInRequired } from "../accounts/tokens";
import { notFound, Refusal } from "../Refusal";

export function listKeywordAlerts({ db }: Context, userId: string): Promise<KeywordAlert[]> {
  return keywordAlertsOf(db, userId);
}

export async function addKeywordAlert(
  { db, city, now }: Context,
  userId: string,
  input: KeywordAlertInput,
): Promise<KeywordAlert> {
  const { institutionId } = input;
  if (institutionId !== null && !city.institutions.some(({ id }) => id === institutionId)) {
    throw new Refusal(400, "invalid", "No such institution", { institutionId: "invalid" });
  }
  return inTransaction(db, async (trx) => {
    if (!(await lockUser(trx, userId))) throw signInRequired();
    const held = await keywordAlertsOf(trx, userId);
    if (held.some((alert) => isSameAlert(alert, input))) {
      throw new Refusal(409, "alertExists", "You have this alert", { keyword: "alertExists" });
    }
    if (held.length >= MAX_KEYWORD_ALERTS) {
      throw new Refusal(409, "tooManyAlerts", `At most ${MAX_KEYWORD_ALERTS} keyword alerts`);
    }
    const alert = { ...input, id: randomUUID(), userId, createdAt: toIso(now()) };
    await insertKeywordAlert(trx, alert);
    return alert;
  });
}

export async function removeKeywordAlert(
  { db }: Context,
  userId: string,
  id: string,
): Promise<void> {
  if (!(await deleteKeywordAlert(db, userId, id))) throw notFound("keyword alert");
}
