import Close from "@material-design-icons/svg/filled/close.svg";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shieldFromSecondTap } from "../../stores/closings";
import { Button } from "../controls/Button";
import { PageTitle } from "../text/Titles";
import { DoubleTapShield } from "./DoubleTapShield";
import { Themed } from "./Themed";

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A panel over the bottom of the screen. Render it only while it is open. */
export function Sheet({ title, onClose, children, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A keyboard left open by the screen beneath would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => shieldFromSecondTap, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On an iPhone a modal is otherwise upright whichever way the app is turned.
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Themed className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <Pressable aria-hidden tabIndex={-1} className="min-h-20 grow" onPress={onClose} />
          <View
            className="w-full max-w-column shrink self-center rounded-t-lg bg-canvas"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-2">
              <PageTitle aria-level={2} size={20} className="min-w-0 flex-1">
                {title}
              </PageTitle>
              <Button
                kind="bare"
                iconOnly
                icon={Close}
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer && <View className="px-4 pb-4 pt-2">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </Themed>
    </Modal>
  );
}
