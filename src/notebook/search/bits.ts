/* eslint-disable no-bitwise */

export function countBits(mask: number): number {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 255;
}
