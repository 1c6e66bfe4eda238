import { isoAt, listedCourse, TEST_NOW } from "@local-courses/core/testing/courses";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { AppState } from "react-native";
import { App } from "./App";
import { api } from "./services/api";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.mock("expo-linking", () => ({ createURL: () => "localcourses://" }));

const course = listedCourse({ title: "도예", applyEnd: isoAt("2027-01-06 18:00") });
const REPLIES = {
  "/courses": { courses: [course], institutions: [] },
  "/city": { name: "한빛", sample: false, now: new Date(TEST_NOW).toISOString(), sources: [] },
  "/news/stories": { stories: [], nextCursor: null, listedUntil: "1970-01-01T00:00:00.000Z" },
};

test("on a phone, Apply opens the in-app browser and a card leaves while the app is away", async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  const listeners = [];
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove: () => {} };
  });
  api.defaults.adapter = async (config) => ({
    status: 200,
    data: REPLIES[config.url],
    headers: {},
    config,
  });
  render(<App />);

  expect(await screen.findByText("Closing this week 1")).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Apply: 도예"));
  expect(openBrowserAsync).toHaveBeenCalledWith(course.applyUrl);

  // Timers do not run in the background, and no reply comes after it.
  api.defaults.adapter = () => new Promise(() => {});
  jest.setSystemTime(Date.parse(course.applyEnd) + 1);
  await act(async () => [...listeners].forEach((listener) => listener("active")));
  expect(screen.getByText("Closing this week 0")).toBeTruthy();
  expect(screen.getByLabelText(/^도예, Closed today 18:00/)).toBeTruthy();
});
