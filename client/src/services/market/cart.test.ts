import { useCartStore } from "../../stores/cart";
import { endSession, startSession } from "../../stores/session";
import { api } from "../api";
import { setCartQty } from "./cart";

const linesOf = (qty) => [{ product: { id: "a" }, qty }];
const shownQty = () => useCartStore.getState().lines?.[0].qty;
const settle = () => new Promise((resolve) => setTimeout(resolve));

let sent;
beforeEach(() => {
  sent = [];
  api.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const answer = (qty) => resolve({ status: 200, config, data: { lines: linesOf(qty) } });
      sent.push({ body: config.data, answer, reject });
    });
  startSession({ token: "t", user: { id: "first" } });
  useCartStore.setState({ lines: linesOf(1) });
});

test("quick taps show at once, reach the server in order, and never jump back", async () => {
  const taps = [setCartQty("a", 2), setCartQty("a", 3)];
  await settle();
  expect([shownQty(), sent.length]).toEqual([3, 1]);
  sent[0].answer(2);
  await settle();
  expect([shownQty(), sent[1].body]).toEqual([3, '{"qty":3}']);
  sent[1].answer(3);
  await Promise.all(taps);
});

test("a change that cannot be saved is taken back, and the cart is read again", async () => {
  const tap = setCartQty("a", 2);
  await settle();
  sent[0].reject(new Error("refused"));
  await expect(tap).rejects.toThrow("refused");
  expect(shownQty()).toBe(1);
  await settle();
  sent[1].answer(5);
  await settle();
  expect(shownQty()).toBe(5);
});

test("nothing of one user's taps reaches the next user", async () => {
  const taps = [setCartQty("a", 2), setCartQty("a", 3)];
  await settle();
  endSession();
  startSession({ token: "u", user: { id: "second" } });
  sent[0].answer(2);
  await Promise.all(taps);
  expect([shownQty(), sent.length]).toEqual([undefined, 1]);
});
