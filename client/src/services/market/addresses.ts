import type { Address, AddressInput } from "@local-courses/core/schemas/address";
import { queryOptions } from "@tanstack/react-query";
import { call } from "../call";
import { queryClient } from "../queryClient";

export const addressesQuery = queryOptions({
  queryKey: ["addresses"],
  queryFn: async () => (await call("GET /addresses")).addresses,
});

export async function saveAddress(body: AddressInput, id?: string): Promise<Address> {
  const saved = await (id
    ? call("PUT /addresses/{id}", { path: { id }, body })
    : call("POST /addresses", { body }));
  await queryClient.invalidateQueries(addressesQuery);
  return saved;
}

export async function deleteAddress(id: string): Promise<void> {
  await call("DELETE /addresses/{id}", { path: { id } });
  await queryClient.invalidateQueries(addressesQuery);
}
