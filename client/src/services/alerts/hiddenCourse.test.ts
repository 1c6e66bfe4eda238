import { HIDDEN } from "@local-courses/core/rules/hiddenCourse";
import { SECOND } from "@local-courses/core/rules/koreaTime";
import { newPhone, settle } from "../../testing/alertPhone";

test("a course that staff hide loses its alarm in silence, and gets it back when shown", async () => {
  const phone = await newPhone();
  const course = phone.server.add({ title: "도예" });
  await phone.open();
  await phone.signIn();
  await phone.follow(course);
  await settle(2 * SECOND);
  phone.kill();

  phone.goTo("07 06:00");
  phone.server.revise(course, HIDDEN);
  phone.server.unlisted = phone.server.courses.splice(0);
  await phone.wake();
  expect([phone.shown(), phone.alarms()]).toEqual([[], []]);

  phone.goTo("08 06:00");
  phone.server.courses.push(...phone.server.unlisted.splice(0));
  phone.server.revise(course, { sourceState: null, removedAt: null });
  await phone.open();
  expect([phone.shown(), phone.alarms()]).toEqual([[], ["20 09:00"]]);
});
