/* eslint-disable no-bitwise */
import { countBits } from './bits';
import { forEachGram, GRAM_COUNT, type FoldedText } from './grams';

/** One bit for each text, in an integer small enough that no engine allocates it. */
export const TEXTS_PER_SIEVE = 30;

const SHARED_CELLS = 761;
const MOST_CELLS = 2048;
const HOLDERS_OF_A_COMMON_GRAM = 9;

/** For a few texts, which of them may have each gram. */
export type Sieve = Int32Array;

export type Sieves = ReturnType<typeof createSieves>;

/**
 * Rare grams share cells, so what passes for them is only a candidate. A gram
 * that proves common gets its own cell in every sieve made from then on: the
 * searches with the most results are then counted without reading any text.
 */
export function createSieves() {
  const ownCells = new Uint16Array(GRAM_COUNT).fill(MOST_CELLS);
  let cellCount = SHARED_CELLS;

  return {
    make(texts: readonly FoldedText[]): Sieve {
      const sieve = new Int32Array(MOST_CELLS);
      forEachGram(texts, (gram, holders) => {
        let own = ownCells[gram]!;
        if (
          own === MOST_CELLS &&
          cellCount < MOST_CELLS &&
          countBits(holders) >= HOLDERS_OF_A_COMMON_GRAM
        ) {
          own = ownCells[gram] = cellCount++;
        }
        sieve[own < cellCount ? own : gram % SHARED_CELLS]! |= holders;
      });
      return sieve.slice(0, cellCount);
    },

    /** Those among these texts that may have all the grams. */
    sift(sieve: Sieve, grams: readonly number[], among: number): number {
      const size = sieve.length;
      let passed = among;
      for (let at = 0; passed !== 0 && at < grams.length; at++) {
        const gram = grams[at]!;
        const own = ownCells[gram]!;
        passed &= sieve[own < size ? own : gram % SHARED_CELLS]!;
      }
      return passed;
    },

    isSureOf: (sieve: Sieve, gram: number) => ownCells[gram]! < sieve.length,
  };
}
