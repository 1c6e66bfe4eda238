import CloudOff from "@material-design-icons/svg/filled/cloud_off.svg";
import { t } from "i18next";
import { Component, Suspense, type ReactNode } from "react";
import { EmptyState } from "../components/messages/EmptyState";
import { Loading } from "../components/messages/Loaded";

/** Keeps a screen that is still loading, or that failed, from taking the whole app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    const retry = { label: t("common.retry"), onPress: () => this.setState({ failed: false }) };
    return <EmptyState icon={CloudOff} title={t("common.loadFailed")} action={retry} />;
  }
}
