import { MAX_QTY } from "@local-courses/core/rules/marketLimits";
import type { Cart } from "@local-courses/core/schemas/cart";
import { queryOptions } from "@tanstack/react-query";
import { useCartStore } from "../../stores/cart";
import { useSession } from "../../stores/session";
import { call } from "../call";
import { oneAtATime } from "../oneAtATime";

const currentUserId = (): string | undefined => useSession.getState().session?.user.id;

const inLine = oneAtATime();
let turnsGiven = 0;

/**
 * Sends cart calls one at a time, so that quick taps reach the server in order. Only the last
 * reply is shown: an earlier one would undo the taps that followed it.
 */
function inTurn(send: () => Promise<Cart>): Promise<void> {
  const userId = currentUserId();
  const turn = ++turnsGiven;
  return inLine(async () => {
    if (currentUserId() !== userId) return;
    const { lines } = await send();
    if (currentUserId() === userId && turn === turnsGiven) useCartStore.setState({ lines });
  });
}

/** Fills the cart store. The query itself holds only whether that worked. */
export const cartQuery = queryOptions({
  queryKey: ["cart"],
  queryFn: () => inTurn(() => call("GET /cart")).then(() => null),
  staleTime: 0,
});

/** Returns how many were added, which is fewer than `qty` at the limit. */
export async function addToCart(productId: string, qty: number): Promise<number> {
  let added = 0;
  await inTurn(async () => {
    const cart = await call("GET /cart");
    const held = cart.lines.find(({ product }) => product.id === productId)?.qty ?? 0;
    added = Math.min(qty, MAX_QTY - held);
    if (added === 0) return cart;
    return call("PUT /cart/{id}", { path: { id: productId }, body: { qty: held + added } });
  });
  return added;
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
