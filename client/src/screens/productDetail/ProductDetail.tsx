import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ProductPage } from "../../components/market/ProductPage";
import { Loaded } from "../../components/messages/Loaded";
import type { ScreenProps } from "../../screenParams";
import { productQuery, productsQuery } from "../../services/market/products";

export function ProductDetail({ route: { params } }: ScreenProps<"ProductDetail">): ReactNode {
  const { data, error, refetch } = useQuery(productQuery(params.id));
  const listed = useQuery(productsQuery).data?.find(({ id }) => id === params.id);
  return (
    <Loaded query={{ data: data ?? listed, error, refetch }}>
      {(product) => <ProductPage key={product.id} product={product} onStale={refetch} />}
    </Loaded>
  );
}
