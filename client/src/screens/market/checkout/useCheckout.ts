import { formatPhone } from "@local-courses/core/rules/typedDigits";
import { contactSchema, type Address, type Contact } from "@local-courses/core/schemas/address";
import { useNavigation } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useServerForm, type ServerForm } from "../../../hooks/useServerForm";
import { addressesQuery } from "../../../services/market/addresses";
import { placeOrder } from "../../../services/market/orders";
import { useCartStore } from "../../../stores/cart";
import { useCart, type CartQuery } from "../cart/useCart";

interface Checkout extends Omit<ServerForm<Contact, Contact>, "form"> {
  cart: CartQuery;
  addresses: UseQueryResult<Address[]>;
  address: Address | undefined;
}

export function useCheckout(): Checkout {
  const { navigate } = useNavigation();
  const cart = useCart();
  const addresses = useQuery(addressesQuery);
  const pickedId = useCartStore(({ addressId }) => addressId);
  const address = addresses.data?.find(({ id }) => id === pickedId) ?? addresses.data?.[0];

  const { form, control, submit } = useServerForm({
    schema: contactSchema,
    defaults: { recipient: "", phone: "" },
    async save(contact) {
      if (!cart.data) return undefined;
      const { lines, method, price } = cart.data;
      return placeOrder({
        ...contact,
        items: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
        method,
        addressId: method === "delivery" ? address?.id : undefined,
        expectedTotal: price.total,
      }).catch((error: unknown) => {
        // The refusal may be about a price or stock that is not on the screen yet.
        cart.refetch();
        void addresses.refetch();
        throw error;
      });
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

  return { cart, addresses, address, control, submit };
}
