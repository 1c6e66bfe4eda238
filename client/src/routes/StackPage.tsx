import Back from "@material-design-icons/svg/filled/arrow_back.svg";
import { useNavigation } from "@react-navigation/native";
import type { ParseKeys } from "i18next";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../components/controls/Button";
import { PageTitle } from "../components/text/Titles";
import { AccessGate, type Access } from "./AccessGate";
import { Coverable } from "./Coverable";
import { ScreenBoundary } from "./ScreenBoundary";

function StackPage({ title, children }: { title: ParseKeys; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4 pt-1">
          <Button
            kind="bare"
            iconOnly
            icon={Back}
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
          <PageTitle size={20} className="flex-1">
            {t(title)}
          </PageTitle>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface Page<Screen> {
  screen: Screen;
  linking: string;
  options: { title: ParseKeys };
  layout(props: { children: ReactElement }): ReactElement;
}

/** A row of the table of screens: one that covers the tabs, in a frame with its title and Back. */
export function page<Screen extends ComponentType<never>>(
  screen: Screen,
  path: string,
  title: ParseKeys,
  access?: Access,
): Page<Screen> {
  return {
    screen,
    linking: path,
    options: { title },
    layout: ({ children }) => (
      <Coverable>
        <StackPage title={title}>
          <ScreenBoundary>
            {access ? <AccessGate access={access}>{children}</AccessGate> : children}
          </ScreenBoundary>
        </StackPage>
      </Coverable>
    ),
  };
}
