import type { ReactNode } from "react";
import { ProductForm } from "../../components/staffMarket/ProductForm";

export function AdminProductNew(): ReactNode {
  return <ProductForm />;
}
