import { isStateBadge } from "../../fields/state";
import { cleanText } from "../../html/text";
import { isPeriodLabel, labelOf, type Label, type LabelledValue } from "./labels";

/** A label's words and its colon. One in brackets is a remark on the value before it. */
const INLINE_LABEL = /(?<=^|[\s|/,·•○□■▶*-])((?:\d차 ?|[가-힣]{1,8} )?[가-힣]{1,10}) ?[:：]/g;
const SPREAD_LABEL = /(?<![가-힣])(?:[가-힣] ){1,5}[가-힣](?= ?[:：])/g;
const LABEL_BEFORE_DATE =
  /(?<=^|\s)\[?((?:\d차 ?)?[가-힣]{2,8}(?: 기간)?)\]? ?(?=\d{1,4}[./년월-])/g;

/** Writes `대 상 :`, `[접수] 1. 4.` and `접수기간 1. 4.` as plain labels with a colon. */
const withPlainLabels = (text: string): string =>
  text
    .replace(SPREAD_LABEL, (words) => (labelOf(words) ? words.replaceAll(" ", "") : words))
    .replace(LABEL_BEFORE_DATE, (written, words: string) => {
      const label = labelOf(words);
      return isPeriodLabel(label) || label === "applying" ? `${words} : ` : written;
    });

/** Gathers labelled values from pieces of text, where a value runs on until the next label. */
export class RunningText {
  readonly values: LabelledValue[] = [];
  /** The first state met, which needs no label. */
  badge?: string;
  private open?: { label: Label; value: string };

  read(text: string): void {
    const isBadge = isStateBadge(text);
    const label = /[:：]./.test(text) ? undefined : labelOf(text);
    if (isBadge && this.awaitsValue) return this.append(text);
    if (isBadge && !/[:：]$/.test(text) && label !== "applying") {
      this.badge ??= text;
      return this.endValue();
    }
    // `접수마감` is a state, and may also be the label of a deadline.
    if (isBadge && /마감|종료/.test(text)) this.badge ??= text;
    if (label) this.begin(label);
    else this.readInlineLabels(withPlainLabels(text));
  }

  /** A value ends with its block; a label alone in one takes the next. */
  crossBlock(): void {
    if (!this.awaitsValue) this.endValue();
  }

  endValue(): void {
    if (!this.open) return;
    const { label, value } = this.open;
    this.values.push([label, cleanText(value).replace(/^[:：] ?|[ |/,]{1,9}$/g, "")]);
    this.open = undefined;
  }

  private get awaitsValue(): boolean {
    return this.open !== undefined && !/[^\s:：]/.test(this.open.value);
  }

  private begin(label: Label | undefined): void {
    this.endValue();
    this.open = label && { label, value: "" };
  }

  private append(text: string): void {
    if (this.open) this.open.value += ` ${text}`;
  }

  private readInlineLabels(text: string): void {
    let from = 0;
    for (const { 0: match, 1: words = "", index } of text.matchAll(INLINE_LABEL)) {
      // Mid-text, in `성인 장소 :`, the first word still belongs to the value before.
      const own =
        labelOf(words) || index === 0 || /취소|환불/.test(words) ? words : words.split(" ").at(-1)!;
      this.append(text.slice(from, index + words.length - own.length));
      this.begin(labelOf(own));
      from = index + match.length;
    }
    this.append(text.slice(from));
  }
}
