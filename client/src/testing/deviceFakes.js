/* global jest */
require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList draws nothing until it has measured, and there is no layout here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

jest.mock("expo-calendar/legacy", () => require("./calendarFake"));
jest.mock("expo-notifications", () => require("./notificationsFake"));
jest.mock("expo-secure-store", () => require("./secureStoreFake"));
jest.mock("expo-background-task", () => require("./backgroundTaskFake"));
jest.mock("expo-task-manager", () => require("./backgroundTaskFake"));
