import { OPERATOR_PAGES, type OperatorPage } from "@local-courses/core/rules/operatorPages";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openInBrowser } from "../../services/browser";
import { SERVER_URL } from "../../services/serverAddress";
import { Button } from "./Button";

/** The pages open over the app, so a form that links to them keeps what was typed. */
export function OperatorLinks({ pages }: { pages: readonly OperatorPage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mx-2 flex-row flex-wrap">
      {pages.map((page) => (
        <Button
          key={page}
          kind="bare"
          role="link"
          narrow
          label={t(`operator.pages.${page}`)}
          endIcon={OpenInNew}
          onPress={() => openInBrowser(SERVER_URL + OPERATOR_PAGES[page])}
        />
      ))}
    </View>
  );
}
