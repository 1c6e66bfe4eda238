import { isOnSale } from "@local-courses/core/rules/orderability";
import type { Product } from "@local-courses/core/schemas/product";
import { joinFacts, won } from "@local-courses/core/wording/formats";
import { productFacts } from "@local-courses/core/wording/productWording";
import Ended from "@material-design-icons/svg/filled/event_busy.svg";
import ShareIcon from "@material-design-icons/svg/filled/share.svg";
import { type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { FactRow } from "../../components/layout/FactRow";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { SampleNotice } from "../../components/messages/Notices";
import { AppText } from "../../components/text/AppText";
import { linkTo } from "../../services/deepLinks";
import { marketInfoQuery, productQuery, productsQuery } from "../../services/market/products";
import { shareText } from "../../services/share";
import { AddToCart } from "./AddToCart";
import { CartButton } from "./CartButton";
import { ProductGallery } from "./ProductGallery";
import { SaleBadge } from "./SaleBadge";
import { useSaleClock } from "./useSaleClock";

export function ProductPage({
  product,
  onStale,
}: {
  product: Product;
  onStale(): void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useSaleClock([product.saleDeadline]);
  const market = useQuery(marketInfoQuery).data;
  const onSale = isOnSale(product, now);
  const price = won(t, product.price);
  const share = (): Promise<void> =>
    shareText(`${joinFacts(product.name, price)}\n${linkTo(`products/${product.id}`)}`);

  const footer =
    onSale && product.stock > 0 ? (
      <AddToCart product={product} onRefused={onStale} />
    ) : (
      <Notice icon={Ended} text={t(onSale ? "market.soldOutNotice" : "market.endedNotice")} />
    );
  return (
    <ScrollPage footer={footer}>
      <ProductGallery product={product} />
      <View className="gap-1">
        <SaleBadge product={product} now={now} />
        <AppText role="heading" aria-level={2} size={24} bold>
          {product.name}
        </AppText>
        <AppText size={20} bold>
          {price}
        </AppText>
      </View>
      {product.description !== "" && <AppText>{product.description}</AppText>}
      <RowGroup>
        {productFacts(t, product, market, now).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="outlined"
          icon={ShareIcon}
          label={t("common.share")}
          className="grow"
          onPress={share}
        />
        <CartButton kind="outlined" className="grow" />
      </View>
      <SampleNotice />
    </ScrollPage>
  );
}

export function ProductDetail({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { data, error, refetch } = useQuery(productQuery(params.id));
  const listed = useQuery(productsQuery).data?.find(({ id }) => id === params.id);
  return (
    <Loaded query={{ data: data ?? listed, error, refetch }}>
      {(product) => <ProductPage key={product.id} product={product} onStale={refetch} />}
    </Loaded>
  );
}
