import { buildWebIfStale } from "./webBuild";

await buildWebIfStale();
