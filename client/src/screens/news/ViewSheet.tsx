import DoneAll from "@material-design-icons/svg/filled/done_all.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { ChoiceRow } from "../../components/controls/ChoiceRow";
import { TextSizeChoice } from "../../components/controls/TextSizeChoice";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { Sheet } from "../../components/layout/Sheet";
import { useCity } from "../../hooks/useCity";
import { useNewsSettings } from "./newsReader";
import { useNewsView } from "./newsView";
import type { NewStories } from "./useNewStories";
import { WordEditor } from "./WordEditor";

const LAYOUTS = ["summaries", "headlines"] as const;

function PublisherChoice(): ReactNode {
  const { t } = useTranslation();
  const chosen = useNewsView(({ publisherIds }) => publisherIds);
  const publishers = useCity()?.sources.filter(({ topic }) => topic === "news") ?? [];
  const toggle = (id: string): void =>
    useNewsView.setState({
      publisherIds: chosen.includes(id) ? chosen.filter((one) => one !== id) : [...chosen, id],
    });
  return (
    <RowGroup title={t("news.view.publishers")}>
      {publishers.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={name}
          checked={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </RowGroup>
  );
}

export function ViewSheet({ news, onClose }: { news: NewStories; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { layout, unreadOnly } = useNewsSettings();

  function markAll(): void {
    news.markAllSeen();
    onClose();
  }

  return (
    <Sheet title={t("news.view.title")} onClose={onClose}>
      <View className="gap-2">
        <ChipChoice
          hideTitle
          title={t("news.view.layout")}
          choices={LAYOUTS.map((value) => ({ value, label: t(`news.view.${value}`) }))}
          value={layout}
          onChange={(chosen) => useNewsSettings.setState({ layout: chosen })}
        />
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            label={t("news.view.unreadOnly")}
            checked={unreadOnly}
            onPress={() => useNewsSettings.setState({ unreadOnly: !unreadOnly })}
          />
          {news.all.length > 0 && (
            <Row icon={DoneAll} endIcon={null} label={t("news.view.markAll")} onPress={markAll} />
          )}
        </RowGroup>
      </View>
      <WordEditor list="followedWords" />
      <WordEditor list="mutedWords" />
      <PublisherChoice />
      <TextSizeChoice />
    </Sheet>
  );
}
