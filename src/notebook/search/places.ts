/* eslint-disable no-bitwise */

/** A chunk's bits and its number fit one 32-bit integer. */
export const CHUNK_SIZE = 27;
export const MOST_PLACES = CHUNK_SIZE * 32;

/** A set of places in a list: a bit for each, in chunks. The empty set needs no chunk. */
export type Places = readonly number[];

const { clz32 } = Math;

export const NO_PLACES: Places = [];
const FULL_CHUNKS = Array.from({ length: 33 }, () => (1 << CHUNK_SIZE) - 1);

export function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 255;
}

export function allPlaces(length: number): Places {
  const fullChunks = Math.floor(length / CHUNK_SIZE);
  const places = FULL_CHUNKS.slice(0, fullChunks + 1);
  places[fullChunks] = (1 << length % CHUNK_SIZE) - 1;
  return places;
}

export function countPlaces(places: Places): number {
  let count = 0;
  for (let chunk = 0; chunk < places.length; chunk++) {
    const bits = places[chunk]!;
    count += bits && countBits(bits);
  }
  return count;
}

export function except(places: Places, others: Places): Places {
  if (places === NO_PLACES || others === NO_PLACES) {
    return places;
  }
  const left = places.slice();
  let any = 0;
  for (let chunk = 0; chunk < left.length; chunk++) {
    any |= left[chunk]! &= ~others[chunk]!;
  }
  return any ? left : NO_PLACES;
}

export function union(some: Places, others: Places): Places {
  if (some === NO_PLACES || others === NO_PLACES) {
    return some === NO_PLACES ? others : some;
  }
  return some.map((bits, chunk) => bits | others[chunk]!);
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
  for (let chunk = 0; chunk < places.length; chunk++) {
    const lastBit = chunk * CHUNK_SIZE + 31;
    for (let left = places[chunk]!; left !== 0; left &= left - 1) {
      const bit = left & -left;
      if (passes(items[lastBit - clz32(bit)]!)) {
        any = bit;
      } else {
        kept[chunk]! ^= bit;
      }
    }
  }
  return any ? kept : NO_PLACES;
}

/** Adds the rows at these places to the page, until it is full. */
export function fillPage<T>(
  page: T[],
  limit: number,
  items: readonly { row: T }[],
  places: Places,
): void {
  let length = page.length;
  for (let chunk = 0; chunk < places.length && length < limit; chunk++) {
    const lastBit = chunk * CHUNK_SIZE + 31;
    for (let left = places[chunk]!; left && length < limit; left &= left - 1) {
      page[length++] = items[lastBit - clz32(left & -left)]!.row;
    }
  }
}
