import type { Product } from "@local-courses/core/schemas/product";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ProductImage } from "./ProductImage";

export function ProductGallery({ product: { images, name } }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(0);
  if (images.length === 0) return null;
  return (
    <View className="w-full max-w-[400px] gap-2 self-center">
      <ProductImage path={images[chosen] ?? images[0]} label={name} className="w-full rounded-lg" />
      {images.length > 1 && (
        <View className="flex-row flex-wrap gap-1">
          {images.map((path, index) => (
            <Pressable
              key={path}
              role="button"
              aria-label={t("market.picture", { number: index + 1 })}
              className={`rounded-md border-2 p-0.5 active:bg-pressed ${index === chosen ? "border-accent" : "border-transparent"}`}
              onPress={() => setChosen(index)}
            >
              <ProductImage path={path} className="w-12 rounded-sm" />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
