/* eslint-disable no-bitwise */

/** A chunk's bits and its number fit one 32-bit integer. */
export const CHUNK_SIZE = 27;
export const MOST_PLACES = CHUNK_SIZE * 32;

/** A set of places in a list: a bit for each, in chunks. The empty set needs no chunk. */
export type Places = readonly number[];

const { clz32 } = Math;

export const NO_PLACES: Places = [];
const FULL_CHUNKS = Array.from({ length: 33 }, () => (1 << CHUNK_SIZE) - 1);

/** How many bits are set in each half of a chunk. */
const BIT_COUNTS = new Uint8Array(1 << 14);
for (let bits = 1; bits < BIT_COUNTS.length; bits++) {
  BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1]! + (bits & 1);
}

export function allPlaces(length: number): Places {
  const fullChunks = Math.floor(length / CHUNK_SIZE);
  const places = FULL_CHUNKS.slice(0, fullChunks + 1);
  places[fullChunks] = (1 << length % CHUNK_SIZE) - 1;
  return places;
}

export function except(places: Places, others: Places): Places {
  if (places === NO_PLACES || others === NO_PLACES) {
    return places;
  }
  const left = places.slice();
  let any = 0;
  for (let chunk = left.length; chunk-- > 0; ) {
    any |= left[chunk]! &= ~others[chunk]!;
  }
  return any ? left : NO_PLACES;
}

export function union(some: Places, others: Places): Places {
  if (some === NO_PLACES || others === NO_PLACES) {
    return some === NO_PLACES ? others : some;
  }
  const both = some.slice();
  for (let chunk = both.length; chunk-- > 0; ) {
    both[chunk]! |= others[chunk]!;
  }
  return both;
}

export function keep<T>(
  items: readonly T[],
  places: Places,
  passes: (item: T) => boolean,
): Places {
  if (places === NO_PLACES) {
    return places;
  }
  const kept = places.slice();
  let any = 0;
  for (let chunk = kept.length; chunk-- > 0; ) {
    for (let left = kept[chunk]!; left; left &= left - 1) {
      const bit = left & -left;
      if (passes(items[chunk * CHUNK_SIZE + 31 - clz32(bit)]!)) {
        any = bit;
      } else {
        kept[chunk]! ^= bit;
      }
    }
  }
  return any ? kept : NO_PLACES;
}

/** Adds the rows at these places to the page until it is full, and counts them all. */
export function fillPage<T>(
  page: T[],
  limit: number,
  items: readonly { row: T }[],
  places: Places,
): number {
  let length = page.length;
  let count = 0;
  for (let chunk = 0, end = places.length; chunk < end; chunk++) {
    let left = places[chunk]!;
    if (left) {
      count += BIT_COUNTS[left & 0x3fff]! + BIT_COUNTS[left >> 14]!;
      for (; length < limit && left; left &= left - 1) {
        const place = chunk * CHUNK_SIZE + 31 - clz32(left & -left);
        page[length++] = items[place]!.row;
      }
    }
  }
  return count;
}
