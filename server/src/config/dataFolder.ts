import { join } from "node:path";
import type { City } from "./city";
import type { Settings } from "./settings";

export const sqlitePathOf = ({ dataDir }: Settings, city: Pick<City, "sample">): string =>
  join(dataDir, city.sample ? "sample.sqlite" : "city.sqlite");
