import { MAX_QTY } from "@local-courses/core/rules/marketLimits";
import type { Cart } from "@local-courses/core/schemas/cart";
import { queryOptions } from "@tanstack/react-query";
import { useCartStore } from "../../stores/cart";
import { useSession } from "../../stores/session";
import { call } from "../call";

const currentUserId = (): string | undefined => useSession.getState().session?.user.id;

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * Sends cart calls one at a time, so that quick taps reach the server in order. Only the last
 * reply is shown: an earlier one would undo the taps that followed it.
 */
function inTurn(send: () => Promise<Cart>): Promise<void> {
  const userId = currentUserId();
  const done = lastInLine.then(async () => {
    if (currentUserId() !== userId) return;
    const { lines } = await send();
    if (currentUserId() === userId && lastInLine === turn) useCartStore.setState({ lines });
  });
  const turn: Promise<void> = done.catch(() => {});
  lastInLine = turn;
  return done;
}

/** Fills the cart store. The query itself holds only whether that worked. */
export const cartQuery = queryOptions({
  queryKey: ["cart"],
  queryFn: () => inTurn(() => call("GET /cart")).then(() => null),
  staleTime: 0,
});

export function addToCart(productId: string, qty: number): Promise<void> {
  return inTurn(async () => {
    const { lines } = await call("GET /cart");
    const held = lines.find(({ product }) => product.id === productId)?.qty ?? 0;
    const body = { qty: Math.min(held + qty, MAX_QTY) };
    return call("PUT /cart/{id}", { path: { id: productId }, body });
  });
}

/** Shows the change at once, and takes it back if it cannot be saved. 0 removes the line. */
export async function setCartQty(productId: string, qty: number): Promise<void> {
  const before = useCartStore.getState().lines;
  const lines = before
    ?.map((line) => (line.product.id === productId ? { ...line, qty } : line))
    .filter((line) => line.qty > 0);
  useCartStore.setState({ lines });
  const path = { id: productId };
  try {
    await inTurn(() =>
      qty > 0
        ? call("PUT /cart/{id}", { path, body: { qty } })
        : call("DELETE /cart/{id}", { path }),
    );
  } catch (error) {
    if (useCartStore.getState().lines === lines) useCartStore.setState({ lines: before });
    inTurn(() => call("GET /cart")).catch(() => {});
    throw error;
  }
}
