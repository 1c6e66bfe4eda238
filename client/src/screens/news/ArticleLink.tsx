import type { NewsItem } from "@local-courses/core/schemas/news";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText } from "../../components/text/AppText";
import { Icon } from "../../components/text/Icon";
import { Highlighted } from "./Highlighted";
import { openArticle } from "./newsReader";

interface Props {
  article: NewsItem;
  words?: string[];
}

/** One publisher's headline, under a story or in a list of articles. */
export function ArticleLink({ article, words = [] }: Props): ReactNode {
  return (
    <Pressable
      role="link"
      aria-label={`${article.publisher}: ${article.headline}`}
      className="min-h-12 flex-row items-center gap-2 rounded-md px-3 py-1.5 active:bg-pressed"
      onPress={() => openArticle(article)}
    >
      <AppText size={14} className="min-w-0 flex-1">
        <AppText size={14} bold>
          {article.publisher}
        </AppText>
        {" · "}
        <Highlighted text={article.headline} words={words} />
      </AppText>
      <Icon glyph={OpenInNew} size={20} tone="inkSoft" />
    </Pressable>
  );
}
