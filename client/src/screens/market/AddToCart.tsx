import { MAX_QTY } from "@local-courses/core/rules/marketLimits";
import type { Product } from "@local-courses/core/schemas/product";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { addToCart } from "../../services/market/cart";
import { resumeOrShowProblem } from "../../services/problemText";
import { signInFirst } from "../../services/signInFlow";
import { showToast } from "../../services/toast";
import { useConnected } from "../../stores/connection";
import { QuantityStepper } from "./QuantityStepper";

interface Props {
  product: Product;
  onRefused(): void;
}

export function AddToCart({ product, onRefused }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const connected = useConnected();
  const [wanted, setWanted] = useState(1);
  const qty = Math.min(wanted, product.stock);
  const add = useMutation({
    mutationFn: () => addToCart(product.id, qty),
    onSuccess(added) {
      const atLimit = t(added > 0 ? "cart.addedSome" : "cart.addedNone", { added, max: MAX_QTY });
      const view = { label: t("cart.view"), run: () => navigate("Cart") };
      showToast(added === qty ? t("cart.added") : atLimit, view);
    },
    onError(error) {
      resumeOrShowProblem(error, () => add.mutate());
      onRefused();
    },
  });
  return (
    <View className="flex-row flex-wrap justify-center gap-3">
      <QuantityStepper kind="outlined" product={product} qty={qty} onChange={setWanted} />
      <Button
        label={t("cart.add")}
        className="grow"
        busy={add.isPending}
        disabled={!connected}
        onPress={() => signInFirst(add.mutate)}
      />
    </View>
  );
}
