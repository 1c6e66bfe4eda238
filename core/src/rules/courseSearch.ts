// Search runs on every key, and a Korean keyboard builds each syllable in steps: 스마트 passes
// through 슴 and 스맡. So the last syllable typed stands for all that it may still become, and a
// lone consonant for any syllable that begins with it.
import { foldText } from "./searchText";

const FIRST_SYLLABLE = "가".charCodeAt(0);
const [FINALS, VOWELS] = [28, 21];
const INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
/** The keys that make each final consonant, in Unicode's order. */
const FINAL_KEYS =
  " ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ".split(
    " ",
  );
/** By vowel, how many of those after it a second key turns it into: ㅗ, ㅜ and ㅡ. */
const VOWELS_GROWN: Record<number, number> = { 8: 3, 13: 3, 18: 1 };
// Keyboards join two consonants typed in a row, so ㄱㅅ arrives as ㄳ.
const JOINED = "ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ";
const JOINED_KEYS = FINAL_KEYS.filter((keys) => keys.length === 2);
/** Folding turns ㄱ to ㅎ into these. */
const FOLDED_INITIALS = /[\u1100-\u1112]/g;

const syllable = (index: number): string => String.fromCharCode(FIRST_SYLLABLE + index);
const syllables = (from: number, count: number): string =>
  `${syllable(from)}-${syllable(from + count - 1)}`;

const startingWith = (initial: number): string =>
  `[${String.fromCharCode(0x1100 + initial)}${syllables(initial * VOWELS * FINALS, VOWELS * FINALS)}]`;

function stillBeingTyped(letter: string): string {
  const index = letter.charCodeAt(0) - FIRST_SYLLABLE;
  const final = index % FINALS;
  const bare = index - final;
  const keys = FINAL_KEYS[final]!;
  if (final === 0) {
    const grown = VOWELS_GROWN[(index / FINALS) % VOWELS] ?? 0;
    return `[${syllables(bare, FINALS * (1 + grown))}]`;
  }
  const longer = FINAL_KEYS.flatMap((other, at) =>
    other.startsWith(keys) ? syllable(bare + at) : [],
  );
  const kept = syllable(bare + FINAL_KEYS.indexOf(keys.slice(0, -1)));
  return `(?:[${longer.join("")}]|${kept}${startingWith(INITIALS.indexOf(keys.at(-1)!))})`;
}

/** Letters and digits alone. The ten-key keyboard's dots, which wait for a vowel, go too. */
export const searchable = (text: string): string =>
  foldText(text).replace(/[^\p{L}\p{N}]|[\u119e\u11a2]/gu, "");

/** One pattern for each typed word, to be tried on `searchable` text. */
export function searchPatterns(search: string): RegExp[] {
  const separated = [...search]
    .map((letter) => JOINED_KEYS[JOINED.indexOf(letter)] ?? letter)
    .join("");
  const words = separated.split(/\s+/).map(searchable).filter(Boolean);
  return words.map((word, index) => {
    const typing = index === words.length - 1 && !/\s$/.test(search);
    const [, done, last] = typing ? /^(.*?)([가-힣]?)$/.exec(word)! : [, word];
    const fixed = done!.replace(FOLDED_INITIALS, (initial) =>
      startingWith(initial.charCodeAt(0) - 0x1100),
    );
    return new RegExp(fixed + (last ? stillBeingTyped(last) : ""));
  });
}
