import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PaymentFrameProps } from "./PaymentFrame";

/** A frame, because leaving the page would lose the token, which is kept in memory only. */
export function PaymentFrame({ page, onShown, onReturn }: PaymentFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <iframe
      title={t("checkout.paymentTitle")}
      src={page.url}
      sandbox="allow-forms allow-scripts allow-same-origin allow-popups allow-modals"
      className="w-full flex-1 border-0"
      // Another origin's document reads as null; the screen then learns the end from the order.
      onLoad={({ currentTarget: { contentDocument } }) =>
        contentDocument?.URL.startsWith(page.returnUrl) ? onReturn() : onShown()
      }
    />
  );
}
