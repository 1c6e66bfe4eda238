import { NavigationContext } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import Toast from "react-native-toast-message";
import { createOnShouldStartLoadWithRequest } from "react-native-webview/lib/WebViewShared";
import { api } from "../../../services/api";
import { navigationRef } from "../../../services/navigation";
import { queryClient } from "../../../services/queryClient";
import { PAGE_TIMEOUT, Payment } from "./Payment";

import "../../../translations";

const mockGoBack = jest.fn();
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

// A view that keeps the WebView's props, so that a test can fire its events.
jest.mock("react-native-webview", () => {
  const { View } = jest.requireActual("react-native");
  const { useImperativeHandle } = jest.requireActual("react");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});

const PAGE = { url: "http://127.0.0.1:9/card", returnUrl: "http://127.0.0.1:9/return" };

async function openPayment() {
  const order = { id: "7", status: "pending" };
  const calls = [];
  api.defaults.adapter = async (config) => {
    calls.push(`${config.method} ${config.url}`);
    if (config.url.endsWith("/abandon") && order.status === "pending") order.status = "failed";
    const data = config.url.endsWith("/pay") ? PAGE : { ...order };
    return { status: 200, headers: {}, config, data };
  };
  const listeners = {};
  const navigation = {
    replace: jest.fn(),
    popToTop: jest.fn(),
    addListener(name, listener) {
      listeners[name] = listener;
      return () => {};
    },
  };
  const navigate = jest.spyOn(navigationRef, "navigate").mockImplementation(() => {});
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={navigation}>
        <Payment route={{ params: { id: "7" } }} />
      </NavigationContext>
    </QueryClientProvider>,
  );
  const webView = await screen.findByTestId("webView");
  return { order, calls, navigation, navigate, listeners, webView };
}

const load = (webView, url) => fireEvent(webView, "load", { nativeEvent: { url } });
const RESULT = ["OrderResult", { id: "7" }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  cleanup();
  queryClient.clear();
  jest.clearAllMocks();
  jest.useRealTimers();
});

test("stays open across the card service's own pages, and ends at the return address", async () => {
  const { order, navigation, navigate, webView } = await openPayment();
  expect(webView.props.source).toEqual({ uri: PAGE.url });
  load(webView, `${PAGE.url}/step-2?next=${PAGE.returnUrl}`);
  await act(() => jest.advanceTimersByTimeAsync(2 * PAGE_TIMEOUT));
  expect(navigation.replace).not.toHaveBeenCalled();

  order.status = "paid";
  load(webView, `${PAGE.returnUrl}?key=1`);
  await waitFor(() => expect(navigate.mock.calls).toEqual([RESULT]));
  expect(navigation.popToTop).toHaveBeenCalledTimes(1);
});

test("believes the order, not a return address that claims success", async () => {
  const { order, navigation, webView } = await openPayment();
  order.status = "failed";
  load(webView, `${PAGE.returnUrl}?result=success`);
  await waitFor(() => expect(navigation.replace.mock.calls).toEqual([RESULT]));
  expect(navigation.popToTop).not.toHaveBeenCalled();
});

test.each([
  ["never loads", () => act(() => jest.advanceTimersByTimeAsync(PAGE_TIMEOUT))],
  [
    "cannot be reached",
    (webView) => fireEvent(webView, "error", { nativeEvent: { url: PAGE.url } }),
  ],
  ["answers with an error", (webView) => fireEvent(webView, "httpError")],
])("a page that %s leads to the order, which stays payable", async (_name, fail) => {
  const { calls, navigation, listeners, webView } = await openPayment();
  await fail(webView);
  await waitFor(() => expect(navigation.replace.mock.calls).toEqual([RESULT]));
  await act(listeners.beforeRemove);
  expect(calls.at(-1)).toBe("get /orders/7");
  expect(calls.filter((call) => call.startsWith("post"))).toEqual(["post /orders/7/pay"]);
});

test("going back just after the card was charged shows the paid order", async () => {
  const { order, navigate, listeners } = await openPayment();
  order.status = "paid";
  await act(listeners.beforeRemove);
  expect(navigate.mock.calls).toEqual([RESULT]);
});

/** Follows a link through the library's own gate, and says whether the WebView loads it. */
async function follow({ props }, url) {
  const load = jest.fn();
  const gate = createOnShouldStartLoadWithRequest(
    load,
    props.originWhitelist,
    props.onShouldStartLoadWithRequest,
  );
  await act(async () => gate({ nativeEvent: { url } }));
  return load.mock.lastCall[0];
}

const INTENT = "intent://pay?id=1#Intent;scheme=hanbitpay;package=kr.hanbit.pay;end";

test.each([
  ["hanbitpay://pay?id=1", [["hanbitpay://pay?id=1"]]],
  [INTENT, [["hanbitpay://pay?id=1"]]],
  ["intent:hanbitpay://pay?id=1#Intent;package=kr.hanbit.pay;end;", [["hanbitpay://pay?id=1"]]],
  ["intent:///sdcard/note#Intent;scheme=file;end", []],
])("the app link %s leaves the page waiting, and opens %j", async (link, opened) => {
  const { navigation, webView } = await openPayment();
  expect(await follow(webView, link)).toBe(false);
  expect(openURL.mock.calls).toEqual(opened);
  await act(() => jest.advanceTimersByTimeAsync(2 * PAGE_TIMEOUT));
  expect(navigation.replace).not.toHaveBeenCalled();
});

test.each([PAGE.returnUrl, "about:blank"])("%s loads in the page", async (url) => {
  expect(await follow((await openPayment()).webView, url)).toBe(true);
  expect(openURL).not.toHaveBeenCalled();
});

test("a card app that is not installed is offered from the store", async () => {
  const toast = jest.spyOn(Toast, "show");
  openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await follow((await openPayment()).webView, INTENT);
  toast.mock.lastCall[0].props.action.run();
  expect(openURL.mock.lastCall[0]).toMatch(/store\/apps\/details\?id=kr.hanbit.pay$/);
});

test("an app link that Android tried to load itself does not end the payment", async () => {
  const { navigation, webView } = await openPayment();
  const event = { nativeEvent: { url: INTENT }, preventDefault: jest.fn() };
  await act(async () => fireEvent(webView, "error", event));
  expect(mockGoBack).toHaveBeenCalledTimes(1);
  expect(event.preventDefault).toHaveBeenCalled();
  expect(navigation.replace).not.toHaveBeenCalled();
});
