import { MAX_PRODUCT_IMAGES } from "@local-courses/core/rules/marketLimits";
import AddPhoto from "@material-design-icons/svg/filled/add_photo_alternate.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { AppText } from "../../components/text/AppText";
import { useConnected } from "../../stores/connection";
import { ProductImage } from "../market/ProductImage";

interface Props {
  paths: string[];
  uploading: boolean;
  onAdd(): void;
  onRemove(path: string): void;
}

export function ImagesField({ paths, uploading, onAdd, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const connected = useConnected();
  return (
    <View className="gap-2">
      <AppText bold>{t("shop.pictures")}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {paths.map((path, index) => (
          <View key={path} className="gap-1">
            <ProductImage
              path={path}
              label={t("market.picture", { number: index + 1 })}
              className="w-28 rounded-md"
            />
            <Button
              kind="outlined"
              label={t("cart.remove")}
              aria-label={t("shop.removePicture", { number: index + 1 })}
              onPress={() => onRemove(path)}
            />
          </View>
        ))}
      </View>
      {paths.length < MAX_PRODUCT_IMAGES && (
        <Button
          kind="outlined"
          icon={AddPhoto}
          label={t("shop.addPicture")}
          busy={uploading}
          disabled={!connected}
          onPress={onAdd}
        />
      )}
      <AppText size={14} tone="inkSoft">
        {t("shop.picturesHint", { max: MAX_PRODUCT_IMAGES })}
      </AppText>
    </View>
  );
}
