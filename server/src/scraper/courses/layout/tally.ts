import { groupedBy } from "@local-courses/core/rules/groupedBy";

export const sum = (numbers: number[]): number => numbers.reduce((total, one) => total + one, 0);
export const mean = (numbers: number[]): number => sum(numbers) / (numbers.length || 1);

/** Adds up the weights of the signs that hold. A number is a sign that holds in part or against. */
export const weigh = <Sign extends string>(
  weights: Record<Sign, number>,
  signs: Partial<Record<NoInfer<Sign>, boolean | number>>,
): number =>
  (Object.keys(signs) as Sign[]).reduce(
    (sum, sign) => sum + weights[sign] * +(signs[sign] ?? 0),
    0,
  );

export const groupBy = <Item, Key>(items: Item[], keyOf: (item: Item) => Key): Item[][] => [
  ...groupedBy(items, keyOf).values(),
];

/** The first of the items with the highest score. */
export const highest = <Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined =>
  items.map((item) => ({ item, score: scoreOf(item) })).sort((a, b) => b.score - a.score)[0]?.item;

/** Lines the rows' picked items up, by their turn among a row's picked ones and by their name. */
export function placesOf<Item>(
  rows: Item[][],
  pick: (item: Item) => boolean,
  nameOf?: (item: Item) => string | undefined,
): { item: Item; row: Item[] }[][] {
  const all = rows.flatMap((row) =>
    row.filter(pick).map((item, turn, { length }) => ({
      item,
      row,
      place: `${nameOf?.(item)} ${turn}/${length}`,
    })),
  );
  return groupBy(all, ({ place }) => place);
}
