import Close from "@material-design-icons/svg/filled/close.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { InputBox } from "../../components/forms/InputBox";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/Titles";
import {
  addWord,
  removeWord,
  useNewsSettings,
  WORD_LENGTH_LIMIT,
  WORD_LIMITS,
  type WordList,
} from "./newsReader";
import { useNewsView } from "./newsView";

export function WordEditor({ list }: { list: WordList }): ReactNode {
  const { t } = useTranslation();
  const words = useNewsSettings((settings) => settings[list]);
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<ReturnType<typeof addWord>>();

  function add(): void {
    const refusal = addWord(list, typed);
    setProblem(refusal);
    if (!refusal) setTyped("");
  }

  function remove(word: string): void {
    removeWord(list, word);
    const { chip } = useNewsView.getState();
    const isChosen = list === "followedWords" && typeof chip === "object" && chip.word === word;
    if (isChosen) useNewsView.setState({ chip: "all" });
  }

  return (
    <View className="gap-1">
      <SectionTitle>{t(`news.${list}.title`)}</SectionTitle>
      <AppText size={14} tone="inkSoft">
        {t(`news.${list}.explanation`)}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow basis-40">
          <InputBox
            aria-label={t(`news.${list}.title`)}
            placeholder={t(`news.${list}.example`)}
            value={typed}
            maxLength={WORD_LENGTH_LIMIT}
            autoCapitalize="none"
            enterKeyHint="done"
            onChangeText={setTyped}
            onSubmitEditing={add}
          />
        </View>
        <Button kind="outlined" label={t(`news.${list}.add`)} onPress={add} />
      </View>
      {problem && (
        <AppText role="alert" tone="accent">
          {t(`news.wordProblems.${problem}`, { limit: WORD_LIMITS[list] })}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {words.map((word) => (
          <Chip
            key={word}
            label={word}
            aria-label={`${t(`news.${list}.remove`)}: ${word}`}
            endIcon={Close}
            onPress={() => remove(word)}
          />
        ))}
      </View>
    </View>
  );
}
