import type { CartLine } from "@local-courses/core/schemas/cart";
import type { OrderMethod } from "@local-courses/core/schemas/order";
import { create } from "zustand";
import { useSession } from "./session";

interface CartState {
  /** Undefined until the server's copy has been read. */
  lines: CartLine[] | undefined;
  method: OrderMethod;
  /** The address picked at checkout, where it is not the default one. */
  addressId: string | undefined;
}

/** In memory only. The server keeps the lines, so they return with the next sign-in. */
export const useCartStore = create<CartState>(() => ({
  lines: undefined,
  method: "delivery",
  addressId: undefined,
}));

let lastUserId: string | undefined;

// The choices wait for the same resident, whose token may have expired in the middle of checkout.
useSession.subscribe(({ session }) => {
  if (!session) return useCartStore.setState({ lines: undefined });
  if (session.user.id !== lastUserId) useCartStore.setState(useCartStore.getInitialState());
  lastUserId = session.user.id;
});
