import type { ReactNode } from "react";
import { Loading } from "../../components/messages/Loading";
import { PaymentFrame } from "../../components/orders/PaymentFrame";
import { usePayment } from "../../hooks/usePayment";
import type { ScreenProps } from "../../screenParams";

export function Payment({ route, navigation }: ScreenProps<"Payment">): ReactNode {
  const frame = usePayment(route.params.id, navigation);
  return frame ? <PaymentFrame {...frame} /> : <Loading />;
}
