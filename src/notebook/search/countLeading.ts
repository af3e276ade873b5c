/** How many places of a sorted list come before a point, by binary search. */
export function countLeading(
  length: number,
  isBefore: (place: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1; // eslint-disable-line no-bitwise
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
