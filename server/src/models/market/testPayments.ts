import type { Db } from "../database";
import type { TestPaymentRow } from "./tables";

type State = TestPaymentRow["state"];

export interface TestPaymentLedger {
  add(payment: TestPaymentRow): Promise<void>;
  find(ref: string): Promise<TestPaymentRow | undefined>;
  move(ref: string, from: State, to: State): Promise<void>;
}

/** The test gateway's books. They are in the database so that every server reads the same ones. */
export function testPaymentLedger(db: Db): TestPaymentLedger {
  return {
    async add(payment) {
      await db
        .insertInto("testPayments")
        .values(payment)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
    find: (ref) =>
      db.selectFrom("testPayments").selectAll().where("ref", "=", ref).executeTakeFirst(),
    async move(ref, from, to) {
      await db
        .updateTable("testPayments")
        .set({ state: to })
        .where((row) => row.and({ ref, state: from }))
        .execute();
    },
  };
}
