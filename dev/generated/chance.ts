import { v4 as uuid } from 'uuid';

export type Chance = ReturnType<typeof createChance>;

/** Random choices that repeat for the same seed. */
export function createChance(seed: number) {
  // Park and Miller's generator: its products stay exact in a double.
  const MODULUS = 2147483647;
  let state = ((Math.abs(Math.trunc(seed)) * 1000003) % (MODULUS - 1)) + 1;
  const fraction = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const below = (count: number) => Math.floor(fraction() * count);

  return {
    fraction,
    below,
    happens: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]): T => items[below(items.length)]!,

    /** By Zipf's law: an item's chance falls with its place in the list. */
    pickCommon: <T>(items: readonly T[]): T =>
      items[Math.floor(1.5 * ((items.length / 1.5 + 1) ** fraction() - 1))]!,

    /** A whole number from 1 up, near `median` and with a long tail, as lengths are. */
    around(median: number): number {
      const bell = fraction() + fraction() + fraction() - 1.5;
      return Math.max(1, Math.round(median * Math.exp(bell * 1.1)));
    },

    id: () => uuid({ random: new Uint8Array(16).map(() => below(256)) }),
  };
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
