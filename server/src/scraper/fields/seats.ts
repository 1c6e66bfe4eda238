import type { CourseFacts } from "@local-courses/core/schemas/course";
import { plainSpelling } from "./spelling";

export type Seats = Pick<CourseFacts, "capacity" | "applied">;

const COUNT = String.raw`(?<![\d.])(\d{1,5})(?!\d)`;
const UNIT = " ?(?:명|팀|가족)?";
const WAITING = new RegExp(
  String.raw`(?:대기|후보|예비|잔여|최소)[가-힣]*[ :[(]*\d+${UNIT}(?: ?/ ?\d+)?`,
  "g",
);
const RATIO = new RegExp(`${COUNT}${UNIT} ?/ ?${COUNT}`);
const CAPACITY = new RegExp(
  `(?:정원|모집|최대|총)(?: ?인원)?[ :(]*${COUNT}(?!명 ?(?:신청|접수)\\)?$)`,
);
const CHANNEL = "(?:온라인|오프라인|인터넷|방문|현장|전화)(?: ?접수)?[ :(]*";
const SHARE = new RegExp(CHANNEL + COUNT, "g");
const CHANNEL_RATIO = new RegExp(CHANNEL + RATIO.source, "g");
const APPLIED = new RegExp(
  `(?:신청|접수|현원|등록|예약)(?: ?인원|자)?[ :(]*${COUNT}|${COUNT}명 ?(?:신청|접수)(?![ :(]*\\d)`,
);
const HEADCOUNT = new RegExp(`${COUNT} ?(?:명|팀|가족)(?! ?이상)`, "g");
const LONE_COUNT = new RegExp(`${COUNT}(?! ?(?:[~-] ?\\d|세|학년|회|차|기|개|인당))`);

function countOf(match: RegExpExecArray | null): number | undefined {
  const digits = match?.[1] ?? match?.[2];
  return digits === undefined ? undefined : Number(digits);
}

const sumOf = (matches: RegExpExecArray[], group: number): number =>
  matches.reduce((sum, match) => sum + Number(match[group]), 0);

const withoutWaiting = (text?: string): string =>
  plainSpelling(text)
    .replace(/(?<=\d),(?=\d{3})/g, "")
    .replace(WAITING, "");

function read(text: string, loneCountIs: keyof Seats): Partial<Seats> {
  const [capacity, applied] = [countOf(CAPACITY.exec(text)), countOf(APPLIED.exec(text))];
  if (capacity !== undefined && applied !== undefined) return { capacity, applied };
  const byChannel = [...text.matchAll(CHANNEL_RATIO)];
  if (byChannel.length > 1) return { applied: sumOf(byChannel, 1), capacity: sumOf(byChannel, 2) };
  const ratio = RATIO.exec(text);
  if (ratio) return { applied: Number(ratio[1]), capacity: Number(ratio[2]) };
  const shares = [...text.matchAll(SHARE)];
  const lone =
    /^\D/.test(text) && shares.length > 1
      ? sumOf(shares, 1)
      : countOf(LONE_COUNT.exec(text.replace(CAPACITY, "").replace(APPLIED, "")));
  const counts: Partial<Seats> = { capacity, applied };
  counts[loneCountIs] ??= lone;
  return counts;
}

/** Reads `4/12`, `정원 12명 / 신청 4명` or a plain count. Waiting lists are left out. */
export function parseSeats(seatsText?: string, appliedText?: string): Seats {
  const seats = read(withoutWaiting(seatsText), "capacity");
  const taken = read(withoutWaiting(appliedText), "applied");
  return {
    // Forms hold 0 where no limit was entered.
    capacity: seats.capacity || taken.capacity || null,
    applied: taken.applied ?? seats.applied ?? null,
  };
}

/** The capacity that an audience such as `초등 15명` ends with. `보호자 1명` is no capacity. */
export function headcountIn(audienceText?: string): number | null {
  const counts = [...plainSpelling(audienceText).matchAll(HEADCOUNT)];
  const count = counts.length === 1 ? sumOf(counts, 1) : 0;
  return count > 2 ? count : null;
}
