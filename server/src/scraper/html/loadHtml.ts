import { load, type CheerioAPI } from "cheerio";
import { adapter } from "parse5-htmlparser2-tree-adapter";
import { SourceFailure } from "../SourceFailure";

/** The fetcher limits a page's bytes. This is a largest page with a tag in every 16 of them. */
const MAX_ELEMENTS = 500_000;
const MAX_DEPTH = 256;

function refuse(what: string): never {
  throw new SourceFailure("tooLarge", `The page ${what}`);
}

/** Stops the parser itself, whose time grows with the square of the nesting. */
function boundedTree(): typeof adapter {
  let depth = 0;
  let elements = 0;
  return {
    ...adapter,
    onItemPush() {
      if (++depth > MAX_DEPTH) refuse(`nests more than ${MAX_DEPTH} elements deep`);
      if (++elements > MAX_ELEMENTS) refuse(`has more than ${MAX_ELEMENTS} elements`);
    },
    onItemPop() {
      depth -= 1;
    },
  };
}

/** Parses a page, or a fragment of one, as a browser would. */
export function loadHtml(text: string): CheerioAPI {
  // A browser drops the tags of rows that stand outside a table.
  const startsWithRows = /<(table|tr)[\s>]/i.exec(text)?.[1]?.toLowerCase() === "tr";
  return load(startsWithRows ? `<table>${text}</table>` : text, { treeAdapter: boundedTree() });
}
