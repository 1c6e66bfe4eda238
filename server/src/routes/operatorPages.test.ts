import { join } from "node:path";
import { DAY, HOUR, MINUTE } from "@local-courses/core/rules/koreaTime";
import { OPERATOR_PAGES } from "@local-courses/core/rules/operatorPages";
import { FREE_SHIPPING_FROM, SHIPPING_FEE } from "@local-courses/core/rules/orderPrice";
import { load } from "cheerio";
import { expect, test } from "vitest";
import { loadCity } from "../config/city";
import { INBOX_KEPT } from "../controllers/accounts/account";
import { DEVICES_KEPT, PER_NAME } from "../controllers/accounts/guessLimits";
import { TOKEN_LIFETIME } from "../controllers/accounts/tokens";
import { RECEIPT_KEPT } from "../controllers/writeOnce";
import { findUserByName } from "../models/accounts/users";
import { signedIn } from "../testing/accounts";
import { folderForTest } from "../testing/folderForTest";
import { serverForTest } from "../testing/serverForTest";

const pageAt = async (server, url) => load((await server.app.inject({ url })).body);
const missingOn = async (server) =>
  (await server.call("GET", "/api/admin/overview", await signedIn(server, { role: "staff" }))).body
    .missing;

test("with no operator block every page answers, the policies as drafts, and Admin lists it all", async () => {
  const server = await serverForTest();
  for (const url of Object.values(OPERATOR_PAGES)) {
    const $ = await pageAt(server, url);
    expect($("main").text()).toContain("The operator has not given this yet");
    expect($("script")).toHaveLength(0);
  }
  expect((await pageAt(server, "/legal/privacy"))("aside").text()).toContain("초안");
  expect(await missingOn(server)).toEqual([
    "name",
    "contact",
    "seller",
    "privacyNotice",
    "terms",
    "refundPolicy",
  ]);
});

test("a city that sells nothing is not asked for a seller or a refund policy", async () => {
  const server = await serverForTest({ city: { market: {} } });
  expect(await missingOn(server)).toEqual(["name", "contact", "privacyNotice", "terms"]);
});

test("the operator's words stay text, and a reviewed policy is no draft", async () => {
  const folder = folderForTest({
    "own.txt": "# 1. <b>목적</b>\n\n<script>a & b</script>\n#둘째 줄",
  });
  const own = join(folder, "own.txt");
  const operator = {
    name: "<i>예시</i>",
    contact: { phone: '000-0000 "><img>' },
    privacyNotice: own,
    terms: own,
  };
  const server = await serverForTest({ city: { operator } });
  const $ = await pageAt(server, "/legal/terms");
  expect($("script, b, i, img, aside")).toHaveLength(0);
  expect($("h2").first().text()).toBe("1. <b>목적</b>");
  expect($("h2 + p").text()).toBe("<script>a & b</script>\n#둘째 줄");
  expect($("dd").first().text()).toBe(operator.name);
  expect(await missingOn(server)).toEqual(["seller", "refundPolicy"]);
});

test("the templates state the periods and prices that the code applies", () => {
  const { privacyNotice, terms } = loadCity("hanam").policies;
  for (const fact of [
    `길어도 ${TOKEN_LIFETIME / DAY}일`,
    `최근 ${DEVICES_KEPT}대`,
    `받은 알림: ${INBOX_KEPT / DAY}일`,
    `해시값: ${PER_NAME.period / MINUTE}분`,
    `저장): ${RECEIPT_KEPT / HOUR}시간`,
  ]) {
    expect(privacyNotice).toContain(fact);
  }
  expect(terms).toContain(`배송비는 ${SHIPPING_FEE.toLocaleString("en")}원`);
  expect(terms).toContain(`${FREE_SHIPPING_FROM.toLocaleString("en")}원 이상`);
});

test.each([
  ["is recorded", { atLeast14: true, terms: true, privacy: true }, 201, expect.any(String)],
  ["is not made up for a caller that sends none", undefined, 201, null],
  [
    "that is withheld makes no account",
    { atLeast14: false, terms: true, privacy: true },
    400,
    undefined,
  ],
])("consent %s", async (_name, consent, status, consentedAt) => {
  const server = await serverForTest();
  const body = { username: "newcomer", password: "plum blossom 42", consent };
  expect((await server.call("POST", "/api/auth/sign-up", { body })).status).toBe(status);
  expect((await findUserByName(server.context.db, "newcomer"))?.consentedAt).toEqual(consentedAt);
});
