import { at, listedCourse } from "@local-courses/core/testing/courses";
import { deadlineText } from "@local-courses/core/wording/courseWording";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { i18n } from ".";
import { courseNoticeText } from "../services/alerts/describeNotice";
import { en } from "./en";
import { ko } from "./ko";

const strings = (tree, path = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : strings(value, `${path}${key}.`),
  );

test("every refusal that the server's source names has a translation", () => {
  const folder = join(__dirname, "../../../server/src");
  const source = readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("");
  const codes = [...source.matchAll(/new Refusal\(\s*\d+,\s*"(\w+)"/g)].map(([, code]) => code);
  expect(codes).toContain("notFound");
  expect(codes.filter((code) => !en.problems[code] && !en.fieldProblems[code])).toEqual([]);
});

test("both languages fill in the same values", () => {
  const slots = (language) =>
    Object.fromEntries(
      strings(language).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
    );
  expect(slots(ko)).toEqual(slots(en));
});

test("Korean keeps to one register", () => {
  expect(strings(ko).filter(([, text]) => text.includes("니다"))).toEqual([]);
});

test("an alert and a card give a midnight deadline the same time", () => {
  const t = i18n.getFixedT("en");
  const moment = new Date(at("2027-01-08 00:00") - 1).toISOString();
  const card = deadlineText(t, listedCourse({ applyEnd: moment }), () => "Thu");
  const alert = courseNoticeText(t, { kind: "courseClose", moment, hasTime: true });
  expect([card, alert]).toEqual(["Closes Thu midnight", "Registration closes Thu, Jan 7 midnight"]);
});
