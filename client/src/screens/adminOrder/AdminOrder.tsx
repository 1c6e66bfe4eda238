import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loaded } from "../../components/messages/Loaded";
import { StaffOrder } from "../../components/staffMarket/StaffOrder";
import type { ScreenProps } from "../../screenParams";
import { staffOrderQuery } from "../../services/market/staffMarket";

export function AdminOrder({ route }: ScreenProps<"AdminOrder">): ReactNode {
  const query = useQuery(staffOrderQuery(route.params.id));
  return <Loaded query={query}>{(order) => <StaffOrder order={order} />}</Loaded>;
}
