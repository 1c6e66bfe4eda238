import { PALETTES } from "@local-courses/core/look/palette";
import { TEST_NOW } from "@local-courses/core/testing/courses";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { t } from "i18next";
import { Keyboard, StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { App } from "../App";
import { api } from "../services/api";
import { navigationRef } from "../services/navigation";
import { showToast } from "../services/toast";
import { usePreferences } from "../stores/preferences";
import { startSession } from "../stores/session";
import { ID, REPLIES, STAFF } from "../testing/cannedReplies";
import { loadPhoneStyles } from "../testing/phoneStyles";
import { RootStack } from "./screens";

jest.mock("expo-linking", () => ({ createURL: () => "localcourses://" }));
jest.mock("react-native-webview", () => ({ WebView: () => null }));
// Jest has no import().
jest.mock("./later", () => ({ later: (name) => jest.requireActual("./laterScreens")[name] }));

const { Tabs: _tabs, ...STACK_SCREENS } = RootStack.config.screens;
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const styleOf = (element) => StyleSheet.flatten(element.props.style);

/** A phone throws on these; the test renderer and a browser do not. */
const bareStrings = () =>
  screen.root
    .findAll((node) => typeof node.type === "string" && node.type !== "Text")
    .flatMap(({ props }) => [props.children].flat(Infinity))
    .filter((child) => ["string", "number"].includes(typeof child) && child !== "");

async function open(name, params) {
  render(<App />);
  await settle();
  act(() => navigationRef.navigate(name, params));
  await settle();
  await settle();
}

beforeAll(() => {
  loadPhoneStyles();
  jest.useFakeTimers({ now: TEST_NOW });
  startSession({ token: "token", user: STAFF });
  api.defaults.adapter = async (config) => ({
    status: 200,
    data: REPLIES[config.url],
    config,
    headers: {},
  });
});

test.each([
  ...["Courses", "News", "Market", "More"].map((tab) => [tab, "Tabs", { screen: tab }]),
  ...Object.keys(STACK_SCREENS).map((name) => [name, name, { id: ID, courseIds: [ID] }]),
])("%s draws on a phone", async (shown, name, params) => {
  // NativeWind logs a class that remounts its component.
  const complaints = ["error", "log"].map((level) => jest.spyOn(console, level));
  await open(name, params);

  expect(navigationRef.getCurrentRoute().name).toBe(shown);
  expect(screen.queryByText(t("common.loadFailed"))).toBeNull();
  if (shown !== "Payment") expect(screen.queryByText(t("common.loading"))).toBeNull();
  expect(bareStrings()).toEqual([]);
  const uncoloured = screen.root.findAllByType("Text").filter((text) => !styleOf(text)?.color);
  expect(uncoloured.map(({ props }) => props.children)).toEqual([]);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

test("a chip shows that it is pressed, and its sheet follows the theme and closes the keyboard", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await open("Tabs");
  const chip = screen.getByLabelText("Audience");
  fireEvent(chip, "pressIn");
  const fills = chip.findAllByType("View").map((view) => styleOf(view)?.backgroundColor);
  expect(fills).toContain(PALETTES.light.pressed);

  fireEvent.press(chip);
  await act(() => usePreferences.setState({ theme: "dark" }));
  expect(styleOf(screen.getByText(/^Seniors/)).color).toBe(PALETTES.dark.ink);
  expect(dismiss).toHaveBeenCalled();
});

test("a toast keeps clear of an open keyboard", () => {
  const show = jest.spyOn(Toast, "show");
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  showToast("while typing");
  showToast("afterwards");
  expect(show.mock.calls.map(([{ position }]) => position)).toEqual(["top", "bottom"]);
});
