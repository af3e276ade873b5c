/* eslint-disable no-bitwise */
import type { Work } from '../../utils/work';
import { countLeading } from './countLeading';
import { forEachGram, type FoldedText, type Probe } from './grams';
import { CHUNK_SIZE, NO_PLACES, type Places } from './places';

const EMPTY_CHUNKS = Array.from({ length: 33 }, () => 0);

/** For a list of texts, exactly which of them have each gram. */
export interface Sieve {
  /** In ascending order. */
  grams: Uint16Array;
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
  grams.forEach((gram, at) => {
    const chunks = chunksOf.get(gram)!;
    holders.set(chunks, starts[at]);
    starts[at + 1] = starts[at]! + chunks.length;
  });
  return { grams, starts, holders };
}

function siftOne(
  { grams, starts, holders }: Sieve,
  { from, to }: Probe,
  among: Places,
): Places {
  const first = countLeading(grams.length, at => grams[at]! < from);
  let last = first;
  while (last < grams.length && grams[last]! <= to) {
    last++;
  }
  const passed = EMPTY_CHUNKS.slice(0, among.length);
  let any = 0;
  for (let at = starts[first]!, end = starts[last]!; at < end; at++) {
    const packed = holders[at]!;
    const bits = (packed >>> 5) & among[packed & 31]!;
    if (bits) {
      any = passed[packed & 31]! |= bits;
    }
  }
  return any ? passed : NO_PLACES;
}

/** Those among these texts that pass all the probes. */
export function sift(
  sieve: Sieve,
  probes: readonly Probe[],
  among: Places,
): Places {
  let left = among;
  for (let at = 0; left !== NO_PLACES && at < probes.length; at++) {
    left = siftOne(sieve, probes[at]!, left);
  }
  return left;
}
