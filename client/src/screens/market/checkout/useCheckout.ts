import { formatPhone } from "@local-courses/core/rules/typedDigits";
import { contactSchema, type Address, type Contact } from "@local-courses/core/schemas/address";
import type { ShownTerms } from "@local-courses/core/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useServerForm, type ServerForm } from "../../../hooks/useServerForm";
import { problemOf } from "../../../services/api";
import { addressesQuery } from "../../../services/market/addresses";
import { placeOrder } from "../../../services/market/orders";
import { useCartStore } from "../../../stores/cart";
import { useCart, type CartQuery, type PricedCart } from "../cart/useCart";

interface Checkout extends Omit<ServerForm<Contact, Contact>, "form"> {
  cart: CartQuery;
  addresses: UseQueryResult<Address[]>;
  address: Address | undefined;
  /** The terms that were no longer those on the screen when Pay was last pressed. */
  changedTerms: (keyof ShownTerms)[];
}

function termsShown(cart: PricedCart, address: Address | undefined): ShownTerms {
  const { lines, method, price, deliveryDate, cancelUntil, market } = cart;
  return {
    items: lines.map(({ product: { id, name, price }, qty }) => ({
      productId: id,
      name,
      price,
      qty,
    })),
    shippingFee: price.shippingFee,
    deliveryDate,
    cancelUntil,
    pickup: method === "pickup" ? market.pickup : null,
    addressSnapshot: (method === "delivery" && address) || null,
  };
}

export function useCheckout(): Checkout {
  const { navigate } = useNavigation();
  const cart = useCart();
  const addresses = useQuery(addressesQuery);
  const pickedId = useCartStore(({ addressId }) => addressId);
  const address = addresses.data?.find(({ id }) => id === pickedId) ?? addresses.data?.[0];
  const [changedTerms, setChangedTerms] = useState<Checkout["changedTerms"]>([]);

  /** Deals with the refusals that need more than a toast, and throws the others on. */
  async function followRefusal(error: unknown): Promise<undefined> {
    // The refusal may be about something that is not on the screen yet.
    const reloaded = Promise.all([cart.refetch(), addresses.refetch()]);
    const { code, fields = {} } = problemOf(error);
    if (code === "alreadyPaid" || code === "resultUnknown") {
      navigate("OrderResult", { id: Object.keys(fields)[0]! });
    } else if (code === "termsChanged") {
      await reloaded;
      setChangedTerms(Object.keys(fields) as Checkout["changedTerms"]);
      return;
    }
    throw error;
  }

  const { form, control, submit } = useServerForm({
    schema: contactSchema,
    defaults: { recipient: "", phone: "" },
    async save(contact) {
      if (!cart.data) return undefined;
      const { method } = cart.data;
      const expectedTerms = termsShown(cart.data, address);
      setChangedTerms([]);
      return placeOrder({
        ...contact,
        items: expectedTerms.items,
        method,
        addressId: method === "delivery" ? address?.id : undefined,
        expectedTerms,
        fromCart: true,
      }).catch(followRefusal);
    },
    onSaved: (order) => order && navigate("Payment", { id: order.id }),
  });

  const { recipient, phone } = address ?? {};
  // An expired token makes the address vanish and return, which must not undo what was typed.
  const filledFrom = useRef<string>(undefined);
  useEffect(() => {
    const contact = `${recipient} ${phone}`;
    if (!recipient || !phone || filledFrom.current === contact) return;
    filledFrom.current = contact;
    form.reset({ recipient, phone: formatPhone(phone) });
  }, [form, recipient, phone]);

  return { cart, addresses, address, changedTerms, control, submit };
}
