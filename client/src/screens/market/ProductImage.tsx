import Basket from "@material-design-icons/svg/filled/shopping_basket.svg";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/text/Icon";
import { imageUrl } from "../../services/market/products";

interface Props {
  path: string | undefined;
  /** For a picture that is more than decoration beside the product's name. */
  label?: string;
  className?: string;
}

/** A square picture. The icon beneath it shows while it loads, and when there is none. */
export function ProductImage({ path, label, className = "" }: Props): ReactNode {
  return (
    <View
      aria-hidden={!label}
      className={`aspect-square items-center justify-center overflow-hidden bg-pressed ${className}`}
    >
      <Icon glyph={Basket} size={32} tone="inkSoft" />
      {path && (
        <Image
          source={imageUrl(path)}
          recyclingKey={path}
          accessibilityLabel={label ?? ""}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
