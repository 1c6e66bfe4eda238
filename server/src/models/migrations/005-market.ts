import type { ColumnDefinitionBuilder, Kysely } from "kysely";

type Column = ColumnDefinitionBuilder;
const key = (column: Column): Column => column.primaryKey();
const required = (column: Column): Column => column.notNull();
const owner = (column: Column): Column =>
  column.notNull().references("users.id").onDelete("cascade");
const product = (column: Column): Column => column.notNull().references("products.id");

const INDEXES: [name: string, table: string, columns: string[]][] = [
  ["productsByDeadline", "products", ["saleDeadline"]],
  ["productsByTime", "products", ["createdAt", "id"]],
  ["imagesByProduct", "productImages", ["productId"]],
  ["addressesByUser", "addresses", ["userId"]],
  ["ordersByTime", "orders", ["createdAt", "id"]],
  ["ordersByUser", "orders", ["userId", "createdAt", "id"]],
  ["ordersByStatus", "orders", ["status", "createdAt", "id"]],
  ["ordersByPayment", "orders", ["payment", "createdAt", "id"]],
  ["ordersToPack", "orders", ["status", "deliveryDate", "createdAt", "id", "test"]],
  ["ordersToFollowUp", "orders", ["followUpAt"]],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("products")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("description", "text", required)
    .addColumn("region", "text", required)
    .addColumn("images", "text", required)
    .addColumn("price", "integer", required)
    .addColumn("stock", "integer", required)
    .addColumn("saleDeadline", "text", required)
    .addColumn("deliveryDate", "text", required)
    .addColumn("pickupAllowed", "integer", required)
    .addColumn("active", "integer", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await db.schema
    .createTable("productImages")
    .addColumn("path", "text", key)
    .addColumn("productId", "text", (column) => column.references("products.id"))
    .addColumn("createdAt", "text", required)
    // SQLite accepts any type name, and keeps a blob as it is.
    .addColumn("bytes", "bytea", required)
    .execute();

  await db.schema
    .createTable("cartLines")
    .addColumn("userId", "text", owner)
    .addColumn("productId", "text", product)
    .addColumn("qty", "integer", required)
    .addColumn("addedPrice", "integer", required)
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("cartLinesKey", ["userId", "productId"])
    .execute();

  await db.schema
    .createTable("addresses")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", owner)
    .addColumn("recipient", "text", required)
    .addColumn("phone", "text", required)
    .addColumn("postcode", "text", required)
    .addColumn("line1", "text", required)
    .addColumn("line2", "text", required)
    .addColumn("isDefault", "integer", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await db.schema
    .createTable("orders")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", (column) => column.references("users.id"))
    .addColumn("idempotencyKey", "text")
    .addColumn("requestDigest", "text")
    .addColumn("method", "text", required)
    .addColumn("recipient", "text")
    .addColumn("phone", "text")
    .addColumn("addressSnapshot", "text")
    .addColumn("pickup", "text")
    .addColumn("subtotal", "bigint", required)
    .addColumn("shippingFee", "integer", required)
    .addColumn("total", "bigint", required)
    .addColumn("deliveryDate", "text", required)
    .addColumn("cancelUntil", "text", required)
    .addColumn("status", "text", required)
    .addColumn("failure", "text")
    .addColumn("timeline", "text", required)
    .addColumn("paymentRef", "text", (column) => column.unique())
    .addColumn("payment", "text", required)
    .addColumn("refundFailures", "integer", required)
    .addColumn("test", "integer", required)
    .addColumn("followUpAt", "text")
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("ordersByRequest", ["userId", "idempotencyKey"])
    .execute();

  await db.schema
    .createTable("orderItems")
    .addColumn("orderId", "text", (column) => column.notNull().references("orders.id"))
    .addColumn("position", "integer", required)
    .addColumn("productId", "text", product)
    .addColumn("name", "text", required)
    .addColumn("price", "integer", required)
    .addColumn("qty", "integer", required)
    .addPrimaryKeyConstraint("orderItemsKey", ["orderId", "position"])
    .execute();

  await db.schema
    .createTable("testPayments")
    .addColumn("ref", "text", key)
    .addColumn("amount", "bigint", required)
    .addColumn("state", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  for (const [name, table, columns] of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
