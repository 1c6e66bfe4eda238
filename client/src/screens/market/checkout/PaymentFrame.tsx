import type { PaymentPage } from "@local-courses/core/schemas/order";
import type { ReactNode } from "react";
import { WebView } from "react-native-webview";

export interface PaymentFrameProps {
  page: PaymentPage;
  onShown(): void;
  /** The page has reached its return address. That says nothing about the outcome. */
  onReturn(): void;
  onFailure(): void;
}

export function PaymentFrame({ page, onShown, onReturn, onFailure }: PaymentFrameProps): ReactNode {
  return (
    <WebView
      source={{ uri: page.url }}
      // The return address must load, not be intercepted: its query may complete the payment.
      onLoad={({ nativeEvent: { url } }) =>
        url.startsWith(page.returnUrl) ? onReturn() : onShown()
      }
      onError={onFailure}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
