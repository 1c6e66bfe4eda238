import { range } from "./calendar/choice";
import { Markup, markup } from "../../markup";
import { numberParam, type SiteReply } from "./site";

const STYLE = new Markup(`
:root { color-scheme: light dark; font: 17px/1.6 system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere }
body { margin: 0 }
header, main, footer { max-width: 44rem; margin: auto; padding: 1rem }
header { font-weight: 700; border-bottom: 2px solid }
footer { font-size: .9rem }
aside { padding: .5rem 1rem; background: #ffe9a8; color: #000; text-align: center }
h1 { margin: .5rem 0 1rem; font-size: 1.4rem; line-height: 1.35 }
h2 { margin: 2rem 0 0; font-size: 1.15rem }
table { width: 100%; border-collapse: collapse }
th, td, dt, dd { margin: 0; padding: .6rem .4rem; border-bottom: 1px solid #8886; text-align: left }
th, dt { font-weight: 700; white-space: nowrap }
dl { display: grid; grid-template-columns: auto 1fr }
.wide { overflow-x: auto } .wide table { min-width: 42rem; font-size: .9rem }
.cont_area { padding: .8rem 0; border-bottom: 1px solid #8886 }
.cont_area a { color: inherit; text-decoration: none } .cont_area p { margin: .2rem 0 }
.post_title { display: block; font-weight: 700 }
.pagination > * { display: inline-block; padding: .6rem 1rem }
`);

export const fragment = (content: Markup): SiteReply => ({
  type: "text/html; charset=utf-8",
  body: content.text,
});

/** A page for people, which says that it is a sample. */
export const page = (siteName: string, heading: string, content: Markup): SiteReply =>
  fragment(markup`<!doctype html>
<html lang="ko">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${heading} | ${siteName}</title>
<style>${STYLE}</style>
</head>
<body>
<aside>샘플 페이지입니다 · <span lang="en">Sample page</span></aside>
<header>${siteName}</header>
<main><h1>${heading}</h1>${content}</main>
<footer>한빛시는 가상의 도시입니다. 이곳의 강좌와 기사는 모두 지어낸 것이며 실제로 신청할 수 없습니다.</footer>
</body>
</html>`);

const PAGE_SIZE = 10;

/** The rows of the page that `parameter` asks for, and the links to the other pages. */
export function paged<Row>(
  all: Row[],
  params: URLSearchParams,
  parameter: string,
): { rows: Row[]; skipped: number; pager: Markup } {
  const current = Math.max(numberParam(params, parameter, 1), 1);
  const skipped = (current - 1) * PAGE_SIZE;
  const links = range(1, Math.ceil(all.length / PAGE_SIZE)).map((number) => {
    const query = new URLSearchParams(params);
    query.set(parameter, String(number));
    return number === current
      ? markup`<strong>${number}</strong>`
      : markup`<a href="?${query.toString()}">${number}</a>`;
  });
  const pager = markup`<div class="pagination">${links}</div>`;
  return { rows: all.slice(skipped, skipped + PAGE_SIZE), skipped, pager };
}
