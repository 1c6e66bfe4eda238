import type { Kysely } from "kysely";

interface Order {
  id: string;
  userId: string | null;
  status: string;
  failure: string | null;
  timeline: string;
  createdAt: string;
}

const stepsOf = (order: Order): { status: string; at: string }[] => JSON.parse(order.timeline);

/**
 * Closes each pending order whose buyer has since placed or paid another, so that no cart is paid
 * twice. Its payment is still followed up, and is refunded if it was charged.
 */
export async function up(db: Kysely<{ orders: Order }>): Promise<void> {
  const orders = db.selectFrom("orders").selectAll();
  for (const order of await orders.where("status", "=", "pending").orderBy("createdAt").execute()) {
    const others = await orders
      .where("userId", "=", order.userId)
      .where("id", "!=", order.id)
      .where("status", "!=", "failed")
      .execute();
    const overtaken = others
      .flatMap(stepsOf)
      .find(({ status, at }) => ["pending", "paid"].includes(status) && at >= order.createdAt);
    if (!overtaken) continue;
    const timeline = JSON.stringify([...stepsOf(order), { status: "failed", at: overtaken.at }]);
    await db
      .updateTable("orders")
      .set({ status: "failed", failure: "abandoned", timeline })
      .where("id", "=", order.id)
      .execute();
  }
}
