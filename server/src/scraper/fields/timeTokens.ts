export const WEEKDAY_LETTERS = "일월화수목금토";

interface Span {
  from: number;
  to: number;
}

export interface DateToken extends Span {
  kind: "date";
  year?: number;
  /** Missing in the second half of `3월 4일 ~ 7일`. */
  month?: number;
  day: number;
  /** The weekday written beside the date, which ends at `noteTo`. */
  weekday?: number;
  noteTo: number;
}

export interface ClockToken extends Span {
  kind: "clock";
  /** Since midnight, up to 24:00; NaN for a time that cannot be. */
  minutes: number;
}

export type TimeToken = DateToken | ClockToken;

const NOT_A_DAY = String.raw`(?!\d| ?(?::|시(?![작까])|분|세|명|회|주|학년|개월|층|차|기(?!간)|원|[/-]\d{2,4}(?![\d./-])))`;
const pattern = (...parts: string[]): RegExp => new RegExp(parts.join(""), "iy");

const DATES = [
  pattern(String.raw`(?<y>\d{4}) ?[./년-] ?(?<m>\d\d?) ?[./월-] ?(?<d>\d\d?)(?![\d:])`),
  pattern(String.raw`(?<y>20\d\d)(?<m>[01]\d)(?<d>[0-3]\d)(?!\d)`),
  pattern(String.raw`(?<y>[1-3]\d)년 ?(?<m>\d\d?)월 ?(?<d>\d\d?)(?!\d)`),
  pattern(String.raw`(?<y>1[3-9]|[23]\d)(?<s>[./-]) ?(?<m>\d\d?)\k<s> ?(?<d>\d\d?)`, NOT_A_DAY),
  pattern(String.raw`(?<m>\d\d?) ?월 ?(?<d>\d\d?)`, NOT_A_DAY),
  pattern(
    String.raw`(?<!\d[./])(?<m>\d\d?)(?:\. ?|/)(?<d>\d\d?)(?!\.\d{2,4}(?![\d:시])|\. \d{4}(?![.\d]))`,
    NOT_A_DAY,
  ),
  pattern(String.raw`(?<!\d-)(?<m>[01]\d)-(?<d>[0-3]\d)`, NOT_A_DAY),
];
const MARKED_DAY = pattern(
  String.raw`(?<d>\d\d?)(?=일(?!간)|\.(?! ?\d\d?(?![\d:시]))| ?\([일월화수목금토])`,
);
const BARE_DAY = pattern(String.raw`(?<d>\d\d?)(?=$|[,)]| \d\d?:| ?까지)`);
const DATE_END = pattern(String.raw` ?일(?![요가-힣])|일(?!요)| ?\.`);
const WEEKDAY_NOTE = pattern(String.raw` ?(?:[([] ?(.)(?:요일)? ?[)\]]\.?|(.)요일)`);

const HALF_DAY = "오전|오후|아침|낮|저녁|밤|am|pm";
const CLOCKS = [
  String.raw`(?<h>\d\d?) ?: ?(?<min>\d\d)(?::\d\d(?:\.\d+)?|0)?(?!\d)(?: ?(?<after>am|pm))?`,
  String.raw`(?<h>\d\d?) ?시(?![간작])(?: ?(?<min>\d\d?) ?분| ?(?<half>반))?`,
  String.raw`(?<h>\d\d?) ?(?<after>am|pm)`,
  String.raw`(?<h>\d\d?)(?= ?[~-] ?\d\d? ?시(?!간))`,
].map((clock) => pattern(`(?:(?<before>${HALF_DAY}) ?)?`, clock));
const NAMED_CLOCK = pattern("정오|자정");
const TOKEN_START = new RegExp(String.raw`(?<!\d)\d|${HALF_DAY}|정오|자정`, "gi");

function matchAt(patterns: RegExp[], text: string, at: number): RegExpExecArray | undefined {
  for (const candidate of patterns) {
    candidate.lastIndex = at;
    const match = candidate.exec(text);
    if (match) return match;
  }
}

function clockAt(text: string, from: number): ClockToken | undefined {
  const match = matchAt([...CLOCKS, NAMED_CLOCK], text, from);
  if (!match) return undefined;
  const { h = match[0] === "정오" ? "12" : "24", min, half, before, after } = match.groups ?? {};
  const halfDay = (before ?? after ?? "").toLowerCase();
  let hour = Number(h);
  if (hour === 12 && halfDay === "밤") hour = 24;
  else if (hour === 12 && /오전|am/.test(halfDay)) hour = 0;
  else if (hour < (halfDay === "낮" ? 7 : 12) && /오후|낮|저녁|밤|pm/.test(halfDay)) hour += 12;
  const minute = half ? 30 : Number(min ?? 0);
  const minutes = hour * 60 + minute;
  const possible = minute < 60 && minutes <= 24 * 60;
  return { kind: "clock", from, to: from + match[0].length, minutes: possible ? minutes : NaN };
}

function dateAt(text: string, from: number, earlier: TimeToken[]): DateToken | undefined {
  const last = earlier.at(-1);
  const gap = last && text.slice(last.kind === "date" ? last.noteTo : last.to, from);
  const continues =
    /^\)? ?([~,·-]|부터) ?$/.test(gap ?? "") && earlier.some(({ kind }) => kind === "date");
  const dayOnly = last?.kind === "date" ? [MARKED_DAY, BARE_DAY] : [MARKED_DAY];
  const match = matchAt(continues ? [...DATES, ...dayOnly] : DATES, text, from);
  if (!match) return undefined;

  const { y, m, d } = match.groups!;
  let to = from + match[0].length;
  to += matchAt([DATE_END], text, to)?.[0].length ?? 0;
  const note = matchAt([WEEKDAY_NOTE], text, to);
  const weekday = note ? WEEKDAY_LETTERS.indexOf(note[1] ?? note[2]!) : -1;
  return {
    kind: "date",
    from,
    to,
    year: y === undefined ? undefined : Number(y.length === 2 ? `20${y}` : y),
    month: m === undefined ? undefined : Number(m),
    day: Number(d),
    weekday: weekday < 0 ? undefined : weekday,
    noteTo: weekday < 0 ? to : to + note![0].length,
  };
}

/** The dates and clock times of a text in plain spelling, in order. */
export function timeTokens(text: string): TimeToken[] {
  const tokens: TimeToken[] = [];
  for (const { index } of text.matchAll(TOKEN_START)) {
    if (index < (tokens.at(-1)?.to ?? 0)) continue;
    const token = clockAt(text, index) ?? dateAt(text, index, tokens);
    if (token) tokens.push(token);
  }
  return tokens;
}

export const isDate = (token: TimeToken): token is DateToken => token.kind === "date";
export const isClock = (token: TimeToken): token is ClockToken => token.kind === "clock";

/** The end of a span of hours: in `오후 2:00~4:00` it takes the half day of its start. */
export function endMinutes(start: number, end: number): number {
  return [end, end + 12 * 60, end + 24 * 60].find((at) => at > start && at <= 24 * 60) ?? end;
}
