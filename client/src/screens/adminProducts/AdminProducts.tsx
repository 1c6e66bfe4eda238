import Plus from "@material-design-icons/svg/filled/add.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { PagedCards } from "../../components/layout/PagedCards";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { ProductRow } from "../../components/staffMarket/ProductRow";
import type { ScreenProps } from "../../screenParams";
import { PRODUCTS_KEY } from "../../services/market/products";
import { fetchAllProducts } from "../../services/market/staffMarket";

export function AdminProducts({ navigation }: ScreenProps<"AdminProducts">): ReactNode {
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
