export interface ListedStory {
  title: string;
  link: string;
  date?: string;
  text?: string;
  guid?: string;
}

const tag = (name: string, value?: string): string => (value ? `<${name}>${value}</${name}>` : "");

/** An RSS 2.0 feed whose fields are written as given, with nothing escaped. */
export const rssFeed = (stories: ListedStory[]): string =>
  `<?xml version="1.0"?><rss version="2.0"><channel><title>한빛일보</title>${stories
    .map(({ title, link, date, text, guid }) =>
      tag(
        "item",
        tag("title", title) +
          tag("link", link) +
          tag("pubDate", date) +
          tag("description", text) +
          tag("guid", guid),
      ),
    )
    .join("")}</channel></rss>`;

/** A board's table between a menu and a pager of nine pages. */
export const tableBoard = (stories: ListedStory[]): string =>
  `<nav><a href="/menu?id=1">시정 소식과 보도자료 모음</a></nav><table><thead><tr><th>제목<th>등록일<tbody>${stories
    .map(({ title, link, date = "" }) => `<tr><td><a href="${link}">${title}</a><td>${date}`)
    .join(
      "",
    )}</table><div class="paging"><a href="?pageIndex=2">2</a><a href="?pageIndex=9">9</a></div>`;
