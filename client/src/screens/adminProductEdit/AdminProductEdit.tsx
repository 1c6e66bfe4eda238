import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Loaded } from "../../components/messages/Loaded";
import { ProductForm } from "../../components/staffMarket/ProductForm";
import { useFirstLoaded } from "../../hooks/useFirstLoaded";
import type { ScreenProps } from "../../screenParams";
import { productQuery } from "../../services/market/products";

export function AdminProductEdit({ route }: ScreenProps<"AdminProductEdit">): ReactNode {
  const query = useFirstLoaded(useQuery(productQuery(route.params.id)));
  return <Loaded query={query}>{(product) => <ProductForm product={product} />}</Loaded>;
}
