import Back from "@material-design-icons/svg/filled/arrow_back.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../controls/Button";
import { PageTitle } from "../text/PageTitle";

/** The frame that the navigator puts around every screen that covers the tabs. */
export function StackPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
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
            {title}
          </PageTitle>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
