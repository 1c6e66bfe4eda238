import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { signedIn } from "../server/src/testing/accounts";
import { realCity } from "./realCity";

const POSTS = 40;

test("posts that a kill cut off are stored once when both other servers get the repeat", async () => {
  const { inside, db, start } = await realCity();
  const { token } = await signedIn(inside);
  const keys = Array.from({ length: POSTS }, () => randomUUID());
  async function post({ url }, key) {
    const reply = await fetch(`${url}/api/feedback`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
        "idempotency-key": key,
      },
      body: JSON.stringify({ category: "bug", body: `의견 ${keys.indexOf(key)}번입니다` }),
    });
    expect(reply.status).toBe(201);
    return (await reply.json()).id;
  }

  const [doomed, ...others] = await Promise.all([start(), start(), start()]);
  const firstTries = keys.map((key) => post(doomed, key));
  await Promise.any(firstTries);
  doomed.child.kill("SIGKILL");
  const answered = await Promise.allSettled(firstTries);

  const [ids, sameIds] = await Promise.all(
    others.map((server) => Promise.all(keys.map((key) => post(server, key)))),
  );
  expect(sameIds).toEqual(ids);
  expect(ids).toEqual(expect.arrayContaining(answered.flatMap(({ value }) => value ?? [])));
  const stored = await db.selectFrom("feedback").select("id").execute();
  expect(stored.map(({ id }) => id).sort()).toEqual(ids.toSorted());
});
