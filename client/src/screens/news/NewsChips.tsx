import Add from "@material-design-icons/svg/filled/add.svg";
import Close from "@material-design-icons/svg/filled/close.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/controls/Chip";
import { useCity } from "../../hooks/useCity";
import { useNewsSettings } from "./newsReader";
import { READY_CHIPS, useNewsView, type NewsView, type ReadyChip } from "./newsView";

const AFTER_WORDS = (Object.keys(READY_CHIPS) as ReadyChip[]).filter((chip) => chip !== "all");

interface ViewChipProps {
  chip: NewsView["chip"];
  label: string;
  count?: number;
}

function ViewChip({ chip, label, count = 0 }: ViewChipProps): ReactNode {
  const { t } = useTranslation();
  const selected = useNewsView((view) => JSON.stringify(view.chip) === JSON.stringify(chip));
  return (
    <Chip
      role="radio"
      aria-checked={selected}
      aria-label={count > 0 ? `${label}, ${t("news.newCount", { count })}` : label}
      label={label}
      count={count}
      selected={selected}
      onPress={() => useNewsView.setState({ chip: selected ? "all" : chip })}
    />
  );
}

/** Chosen in the sheet, and shown here so that the reader knows why stories are missing. */
function ChosenPublishers(): ReactNode {
  const { t } = useTranslation();
  const [firstId, ...others] = useNewsView(({ publisherIds }) => publisherIds);
  const first = useCity()?.sources.find(({ topic, id }) => topic === "news" && id === firstId);
  if (!first) return null;
  const label = others.length > 0 ? `${first.name} +${others.length}` : first.name;
  return (
    <Chip
      selected
      label={label}
      aria-label={`${t("common.clear")}: ${label}`}
      endIcon={Close}
      onPress={() => useNewsView.setState({ publisherIds: [] })}
    />
  );
}

interface Props {
  unreadAbout(word: string): number;
  onAddWord(): void;
}

export function NewsChips({ unreadAbout, onAddWord }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useNewsSettings(({ followedWords }) => followedWords);
  return (
    <ChipRow>
      <ChosenPublishers />
      <ViewChip chip="all" label={t("news.chips.all")} />
      {words.map((word) => (
        <ViewChip key={word} chip={{ word }} label={word} count={unreadAbout(word)} />
      ))}
      {words.length === 0 && (
        <Chip label={t("news.followedWords.first")} endIcon={Add} onPress={onAddWord} />
      )}
      {AFTER_WORDS.map((chip) => (
        <ViewChip key={chip} chip={chip} label={t(`news.chips.${chip}`)} />
      ))}
    </ChipRow>
  );
}
