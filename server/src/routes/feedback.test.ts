import { expect, test } from "vitest";
import { PAGE_SIZE } from "../models/newestPage";
import { signedIn } from "../testing/accounts";
import { serverForTest } from "../testing/serverForTest";

const INPUT = { category: "missing", body: "<b>호수도서관</b> 강좌가 빠졌어요" };

async function withOnePost() {
  const server = await serverForTest();
  const as =
    ({ token }) =>
    (method, path, body) =>
      server.call(method, `/api${path}`, { token, body });
  const author = as(await signedIn(server));
  return {
    author,
    neighbour: as(await signedIn(server)),
    staff: as(await signedIn(server, { role: "staff" })),
    post: (await author("POST", "/feedback", INPUT)).body,
  };
}

test("shows a post to others with nothing about its author", async () => {
  const { neighbour, post } = await withOnePost();
  expect(post.mine).toBe(true);
  expect((await neighbour("GET", "/feedback")).body.posts).toEqual([
    {
      ...INPUT,
      id: post.id,
      course: null,
      createdAt: post.createdAt,
      status: "open",
      reply: null,
      editedAt: null,
      mine: false,
    },
  ]);
});

test("an edit marks an answered post and opens it again, and cannot touch the reply", async () => {
  const { author, staff, post } = await withOnePost();
  await staff("PUT", `/admin/feedback/${post.id}`, { status: "planned", reply: "확인 중입니다" });
  const edit = { category: "bug", body: "날짜가 틀렸어요", status: "done", reply: "x" };
  expect((await author("PUT", `/feedback/${post.id}`, edit)).body).toMatchObject({
    ...edit,
    status: "open",
    reply: "확인 중입니다",
    editedAt: post.createdAt,
  });
  await author("DELETE", `/feedback/${post.id}`);
  expect((await author("GET", "/feedback")).body.posts).toEqual([]);
});

test("saving a post unchanged leaves its answer standing", async () => {
  const { author, staff, post } = await withOnePost();
  await staff("PUT", `/admin/feedback/${post.id}`, { status: "done", reply: "고쳤습니다" });
  expect((await author("PUT", `/feedback/${post.id}`, INPUT)).body).toMatchObject({
    status: "done",
    editedAt: null,
  });
});

test("an answer to words that have since been rewritten is refused", async () => {
  const { author, staff, post } = await withOnePost();
  const body = "전혀 다른 이야기예요";
  await author("PUT", `/feedback/${post.id}`, { ...INPUT, body });
  const answer = (bodySeen) =>
    staff("PUT", `/admin/feedback/${post.id}`, { status: "done", reply: "", bodySeen });
  expect((await answer(post.body)).body.code).toBe("postChanged");
  expect((await author("GET", `/feedback/${post.id}`)).body.status).toBe("open");
  expect((await answer(body)).body.status).toBe("done");
});

test("staff clear a reply, filter by status and take a post down", async () => {
  const { staff, post } = await withOnePost();
  const path = `/admin/feedback/${post.id}`;
  expect((await staff("PUT", path, { status: "done", reply: " " })).body.reply).toBeNull();
  expect((await staff("GET", "/feedback?status=open")).body.posts).toEqual([]);
  expect((await staff("GET", "/feedback?status=done")).body.posts).toHaveLength(1);
  await staff("DELETE", path);
  expect((await staff("GET", "/feedback")).body.posts).toEqual([]);
});

test.each([
  ["tooShort", "네 글자"],
  ["tooLong", "가".repeat(1001)],
])("refuses a body that is %s", async (code, body) => {
  const { author } = await withOnePost();
  expect((await author("POST", "/feedback", { ...INPUT, body })).body.fields).toEqual({
    body: code,
  });
});

test("pages through posts of one instant with no gap or repeat", async () => {
  const { author } = await withOnePost();
  for (let count = 0; count < PAGE_SIZE; count++) await author("POST", "/feedback", INPUT);
  const first = (await author("GET", "/feedback")).body;
  const second = (await author("GET", `/feedback?cursor=${first.nextCursor}`)).body;
  expect([first.posts.length, second.posts.length, second.nextCursor]).toEqual([
    PAGE_SIZE,
    1,
    null,
  ]);
  expect(first.posts).not.toContainEqual(second.posts[0]);
});
