import type { Address, AddressInput } from "@local-courses/core/schemas/address";
import { queryOptions } from "@tanstack/react-query";
import { api } from "../api";
import { queryClient } from "../queryClient";

export const addressesQuery = queryOptions({
  queryKey: ["addresses"],
  queryFn: async () => (await api.get<{ addresses: Address[] }>("/addresses")).data.addresses,
});

export async function saveAddress(input: AddressInput, id?: string): Promise<Address> {
  const { data } = await (id ? api.put(`/addresses/${id}`, input) : api.post("/addresses", input));
  await queryClient.invalidateQueries(addressesQuery);
  return data;
}

export async function deleteAddress(id: string): Promise<void> {
  await api.delete(`/addresses/${id}`);
  await queryClient.invalidateQueries(addressesQuery);
}
