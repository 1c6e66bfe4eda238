import { expect, test } from "vitest";
import { signedIn } from "../../testing/accounts";
import { serverForTest } from "../../testing/serverForTest";

async function resident() {
  const server = await serverForTest();
  const { token } = await signedIn(server);
  return (method, body, path = "") =>
    server.call(method, `/api/keyword-alerts${path}`, { token, body });
}

test("adds, lists and deletes an alert", async () => {
  const call = await resident();
  const { body: alert } = await call("POST", { keyword: " 코딩 ", audience: "teen" });
  expect(alert).toMatchObject({ keyword: "코딩", audience: "teen", institutionId: null });
  expect((await call("GET")).body.alerts).toEqual([alert]);
  await call("DELETE", undefined, `/${alert.id}`);
  expect((await call("GET")).body.alerts).toEqual([]);
});

test.each([
  [{ keyword: "가" }, { keyword: "tooShort" }],
  [{ keyword: "가".repeat(21) }, { keyword: "tooLong" }],
  [{ keyword: "CODING" }, { keyword: "alertExists" }],
  [{ keyword: "도예", institutionId: "gone" }, { institutionId: "invalid" }],
])("refuses %j", async (body, fields) => {
  const call = await resident();
  await call("POST", { keyword: "coding" });
  expect((await call("POST", body)).body.fields).toEqual(fields);
});

test("holds twenty alerts, however fast they come", async () => {
  const call = await resident();
  const replies = await Promise.all(
    Array.from({ length: 25 }, (_, index) => call("POST", { keyword: `강좌 ${index}` })),
  );
  expect(replies.filter(({ body }) => body.code === "tooManyAlerts")).toHaveLength(5);
  expect((await call("GET")).body.alerts).toHaveLength(20);
});
