import type { PaymentPage } from "@local-courses/core/schemas/order";
import { useRef, type ReactNode } from "react";
import { WebView } from "react-native-webview";
import { isAppLink, openCardApp } from "../../../services/market/cardApps";

export interface PaymentFrameProps {
  page: PaymentPage;
  onShown(): void;
  /** The page has reached its return address. That says nothing about the outcome. */
  onReturn(): void;
  onFailure(): void;
}

export function PaymentFrame({ page, onShown, onReturn, onFailure }: PaymentFrameProps): ReactNode {
  const webView = useRef<WebView>(null);

  function shouldLoad({ url }: { url: string }): boolean {
    if (!isAppLink(url)) return true;
    onShown();
    void openCardApp(url);
    return false;
  }

  return (
    <WebView
      ref={webView}
      source={{ uri: page.url }}
      // Otherwise app links never reach `shouldLoad`, nor do those that Android opens in a popup.
      originWhitelist={["*"]}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoad}
      // The return address must load, not be intercepted: its query may complete the payment.
      onLoad={({ nativeEvent: { url } }) =>
        url.startsWith(page.returnUrl) ? onReturn() : onShown()
      }
      onError={(event) => {
        // Android loads a link unasked when `shouldLoad` is slow to answer.
        if (!event.nativeEvent.url || !isAppLink(event.nativeEvent.url)) return onFailure();
        event.preventDefault();
        webView.current?.goBack();
      }}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
