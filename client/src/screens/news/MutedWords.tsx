import Close from "@material-design-icons/svg/filled/close.svg";
import Expand from "@material-design-icons/svg/filled/expand_more.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { InputBox } from "../../components/forms/InputBox";
import { Sheet } from "../../components/layout/Sheet";
import { AppText } from "../../components/text/AppText";
import {
  MUTED_LENGTH_LIMIT,
  MUTED_LIMIT,
  muteWord,
  unmuteWord,
  useNewsSettings,
} from "./newsReader";

/** A chip, and the sheet where words are muted and unmuted. */
export function MutedWords(): ReactNode {
  const { t } = useTranslation();
  const words = useNewsSettings(({ mutedWords }) => mutedWords);
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<ReturnType<typeof muteWord>>();
  const title = t("news.muted.title");

  function add(): void {
    const refusal = muteWord(typed);
    setProblem(refusal);
    if (!refusal) setTyped("");
  }

  return (
    <>
      <Chip
        label={words.length > 0 ? `${title} ${words.length}` : title}
        aria-expanded={open}
        endIcon={Expand}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <AppText tone="inkSoft">{t("news.muted.explanation")}</AppText>
          <View className="gap-2">
            <AppText bold>{t("news.muted.word")}</AppText>
            <InputBox
              aria-label={t("news.muted.word")}
              value={typed}
              maxLength={MUTED_LENGTH_LIMIT}
              autoCapitalize="none"
              enterKeyHint="done"
              onChangeText={setTyped}
              onSubmitEditing={add}
            />
            {problem && (
              <AppText role="alert" tone="accent">
                {t(`news.muted.${problem}`, { limit: MUTED_LIMIT })}
              </AppText>
            )}
            <Button label={t("news.muted.add")} onPress={add} />
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            {words.map((word) => (
              <Chip
                key={word}
                label={word}
                aria-label={`${t("news.muted.remove")}: ${word}`}
                endIcon={Close}
                onPress={() => unmuteWord(word)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
