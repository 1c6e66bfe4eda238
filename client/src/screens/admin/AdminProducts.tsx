import type { Product } from "@local-courses/core/schemas/product";
import { joinFacts, won } from "@local-courses/core/wording/formats";
import { saleState } from "@local-courses/core/wording/productWording";
import Plus from "@material-design-icons/svg/filled/add.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Card } from "../../components/layout/Card";
import { PagedCards } from "../../components/layout/PagedCards";
import { Row } from "../../components/layout/Row";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { PRODUCTS_KEY } from "../../services/market/products";
import { fetchAllProducts } from "../../services/market/staffMarket";
import { useSaleClock } from "../market/useSaleClock";

function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useSaleClock([product.saleDeadline]);
  const { id, name, price, stock, active } = product;
  const state = active ? saleState(t, product, now).label : t("shop.hidden");
  return (
    <Card>
      <Row
        label={name}
        detail={joinFacts(won(t, price), t("market.left", { stock }), state)}
        onPress={() => navigate("AdminProductEdit", { id })}
      />
    </Card>
  );
}

export function AdminProducts(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const add = (): void => navigation.navigate("AdminProductNew");
  return (
    <ScrollPage footer={<Button icon={Plus} label={t("shop.newProduct")} onPress={add} />}>
      <PagedCards
        queryKey={[PRODUCTS_KEY, "staff"]}
        fetchPage={fetchAllProducts}
        cards={({ products }) =>
          products.map((each) => <ProductRow key={each.id} product={each} />)
        }
        empty={<EmptyState icon={Storefront} title={t("shop.noProducts")} />}
      />
    </ScrollPage>
  );
}
