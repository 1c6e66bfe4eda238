/**
 * Finds words anywhere in many texts, with no need to know where Korean words begin or end.
 *
 * Every letter and every pair of neighbouring letters falls into one of a few thousand buckets, and
 * a bucket has one bit for each text that holds something of it. A text can hold a word only if its
 * bit is set in all of the word's buckets. That rules out nearly every text, 32 at a step, and only
 * the rest are read.
 */
import { holdsEvery } from "@local-courses/core/rules/newsSearch";

const BUCKET_BITS = 11;

const bucketOf = (code: number): number => Math.imul(code, 0x9e3779b1) >>> (32 - BUCKET_BITS);

function eachBucket(text: string, visit: (bucket: number) => void): void {
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at);
    visit(bucketOf(letter));
    if (at > 0) visit(bucketOf((text.charCodeAt(at - 1) << 16) | letter));
  }
}

export interface TextIndex {
  /** Texts are numbered from 0, in the order added. */
  add(text: string): void;
  /** A test of whether the text of a number holds every word. */
  holding(words: string[]): (textNumber: number) => boolean;
}

export function textIndex(capacity: number): TextIndex {
  const width = Math.ceil(capacity / 32);
  const bits = new Int32Array(width << BUCKET_BITS);
  const texts: string[] = [];
  return {
    add(text) {
      const [column, bit] = [texts.length >> 5, 1 << (texts.length & 31)];
      eachBucket(text, (bucket) => (bits[bucket * width + column]! |= bit));
      texts.push(text);
    },
    holding(words) {
      const possible = new Int32Array(width).fill(-1);
      for (const word of words) {
        eachBucket(word, (bucket) => {
          for (let column = 0; column < width; column++) {
            possible[column]! &= bits[bucket * width + column]!;
          }
        });
      }
      return (n) => (possible[n >> 5]! & (1 << (n & 31))) !== 0 && holdsEvery(texts[n]!, words);
    },
  };
}
