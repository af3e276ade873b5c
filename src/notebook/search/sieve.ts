/* eslint-disable no-bitwise */
import type { Work } from '../../utils/work';
import { forEachGram, GRAM_COUNT, type FoldedText, type Probe } from './grams';
import { CHUNK_SIZE, NO_PLACES, type Places } from './places';

const EMPTY_CHUNKS = Array.from({ length: 33 }, () => 0);

/** For a list of texts, exactly which of them have each gram. */
export interface Sieve {
  /** In ascending order. */
  grams: Uint16Array;
  /** For each run of 32 possible grams, where to start looking. */
  shortcuts: Uint16Array;
  /** Where each gram's holders begin. */
  starts: Uint32Array;
  /** Only the chunks that are not empty: their bits, then their number in the low five. */
  holders: Int32Array;
}

export function* makeSieve(texts: readonly FoldedText[]): Work<Sieve> {
  const chunksOf = new Map<number, number[]>();
  let size = 0;
  for (let chunk = 0; chunk * CHUNK_SIZE < texts.length; chunk++) {
    const from = chunk * CHUNK_SIZE;
    forEachGram(texts.slice(from, from + CHUNK_SIZE), (gram, bits) => {
      const packed = (bits << 5) | chunk;
      if (!chunksOf.get(gram)?.push(packed)) {
        chunksOf.set(gram, [packed]);
      }
      size++;
    });
    yield;
  }
  const grams = Uint16Array.from(chunksOf.keys()).sort();
  const starts = new Uint32Array(grams.length + 1);
  const holders = new Int32Array(size);
  const shortcuts = new Uint16Array(GRAM_COUNT >> 5).fill(grams.length);
  grams.forEach((gram, at) => {
    shortcuts[gram >> 5] = Math.min(shortcuts[gram >> 5]!, at);
    const chunks = chunksOf.get(gram)!;
    holders.set(chunks, starts[at]);
    starts[at + 1] = starts[at]! + chunks.length;
  });
  return { grams, shortcuts, starts, holders };
}

/** Those among these texts that pass all the probes. With no sieve, none is ruled out. */
export function sift(
  sieve: Sieve | undefined,
  probes: readonly Probe[],
  among: Places,
): Places {
  let left = among;
  for (let next = 0; sieve && left !== NO_PLACES && next < probes.length; ) {
    const { grams, shortcuts, starts, holders } = sieve;
    const { from, to } = probes[next++]!;
    let first = shortcuts[from >> 5]!;
    while (grams[first]! < from) {
      first++;
    }
    let last = first;
    while (grams[last]! <= to) {
      last++;
    }
    let passed: number[] | undefined;
    for (let at = starts[first]!, end = starts[last]!; at < end; at++) {
      const packed = holders[at]!;
      const bits = (packed >>> 5) & left[packed & 31]!;
      if (bits) {
        passed ??= EMPTY_CHUNKS.slice(0, among.length);
        passed[packed & 31]! |= bits;
      }
    }
    left = passed ?? NO_PLACES;
  }
  return left;
}
