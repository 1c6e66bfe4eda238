import Close from "@material-design-icons/svg/filled/close.svg";
import Search from "@material-design-icons/svg/filled/search.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../controls/Button";
import { Icon } from "../text/Icon";
import { InputBox } from "./InputBox";

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        value === "" && (
          <View className="-mr-1.5 pl-2">
            <Icon glyph={Search} size={20} tone="inkSoft" />
          </View>
        )
      }
      after={
        value !== "" && (
          <Button
            kind="bare"
            iconOnly
            className="-m-0.5"
            icon={Close}
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
