import { dependencies } from "../../../../package.json";
import libraries from "./licences.json";

test("lists every library of the app (npm run licences -w client renews it)", () => {
  const used = Object.keys(dependencies).filter((name) => name !== "@local-courses/core");
  expect(libraries.map(({ name }) => name).sort()).toEqual(used.sort());
});
