import { expect, test } from "vitest";
import { announceNewCourses } from "../controllers/alerts/announceNewCourses";
import { inboxOf } from "../testing/accounts";
import { ADDRESS, addProduct, shopper } from "../testing/marketRecords";
import { addNewCourses } from "../testing/newCourses";
import { serverForTest } from "../testing/serverForTest";

const OPEN_TO_GUESTS =
  /^(GET \/(health|city|courses|news|market|products|images|payments|accounts)(\/.*)?|POST \/auth\/sign-(in|up))$/;
const POST = { category: "bug", body: "화면이 안 열려요" };
const BODIES = { "PUT /feedback/{id}": POST, "PUT /addresses/{id}": ADDRESS };

/** Routes whose id names something that every resident may read, or use for themselves. */
const SHARED = /^(GET \/feedback\/|\w+ \/(courses|cart)\/)/;

/** How to give `owner` one of each thing that has an owner, by the first word of its path. */
const OWNED = {
  addresses: async (owner) => (await owner.call("POST", "/addresses", ADDRESS)).body,
  feedback: async (owner) => (await owner.call("POST", "/feedback", POST)).body,
  orders: async (owner, server) => (await owner.order([[await addProduct(server), 1]])).body,
  "keyword-alerts": async (owner) =>
    (await owner.call("POST", "/keyword-alerts", { keyword: "코딩" })).body,
  async notifications(owner, server) {
    await OWNED["keyword-alerts"](owner);
    await addNewCourses(server, { title: "코딩" });
    await announceNewCourses(server.context);
    return (await inboxOf(server, owner))[0];
  },
};

async function routesOf(server) {
  const { paths } = (await server.call("GET", "/api/openapi.json")).body;
  return Object.entries(paths).flatMap(([url, operations]) =>
    Object.keys(operations).map((verb) => {
      const [method, path] = [verb.toUpperCase(), url.replace(/^\/api/, "")];
      return { method, path, name: `${method} ${path}` };
    }),
  );
}

const withBadParams = (path) => path.replace(/{\w+}/g, "not-valid");

test("every route that is not meant for guests answers them 401, before any validation", async () => {
  const server = await serverForTest();
  const routes = (await routesOf(server)).filter(({ name }) => !OPEN_TO_GUESTS.test(name));
  expect(routes.length).toBeGreaterThan(40);
  for (const { method, path, name } of routes) {
    for (const token of [undefined, "made-up"]) {
      const { status, body } = await server.call(method, `/api${withBadParams(path)}`, { token });
      expect([status, body.code], name).toEqual([401, "signInRequired"]);
    }
  }
});

test("every admin route refuses a resident before any validation, and admits staff", async () => {
  const server = await serverForTest({ city: { institutions: [], news: [] } });
  const [resident, staff] = [await shopper(server), await shopper(server, "staff")];
  const routes = (await routesOf(server)).filter(({ path }) => path.startsWith("/admin/"));
  expect(routes.length).toBeGreaterThan(10);
  for (const { method, path, name } of routes) {
    expect((await resident.call(method, withBadParams(path))).status, name).toBe(403);
    expect([200, 202, 400, 406, 415], name).toContain(
      (await staff.call(method, withBadParams(path))).status,
    );
  }
});

test("what a resident owns does not exist for a stranger, nor for staff outside Admin", async () => {
  const server = await serverForTest();
  const others = [await shopper(server), await shopper(server, "staff")];
  const routes = (await routesOf(server)).filter(
    ({ name, path }) =>
      path.includes("{") &&
      !path.startsWith("/admin/") &&
      !OPEN_TO_GUESTS.test(name) &&
      !SHARED.test(name),
  );
  expect(routes.length).toBeGreaterThan(8);
  for (const { method, path, name } of routes) {
    const create = OWNED[path.split("/")[1]];
    expect(create, `${name} needs an entry in OWNED or SHARED`).toBeDefined();
    const owner = await shopper(server);
    const url = path.replace("{id}", (await create(owner, server)).id);
    for (const other of others) {
      expect((await other.call(method, url, BODIES[name])).status, name).toBe(404);
    }
    expect([200, 204, 409], name).toContain((await owner.call(method, url, BODIES[name])).status);
  }
});

test("a resident's lists hold nothing of anyone else's", async () => {
  const server = await serverForTest();
  const [owner, stranger] = [await shopper(server), await shopper(server)];
  const [course] = await server.addCourses({});
  await owner.call("PUT", `/courses/${course.id}/follow`);
  await stranger.call("DELETE", `/courses/${course.id}/follow`);
  for (const list of ["addresses", "orders", "notifications"]) await OWNED[list](owner, server);

  for (const list of ["addresses", "orders", "notifications", "keyword-alerts", "follows"]) {
    const itemsOf = async (who) => Object.values((await who.call("GET", `/${list}`)).body)[0];
    expect([(await itemsOf(owner)).length, await itemsOf(stranger)], list).toEqual([1, []]);
  }
});
