import type { Work } from '../../../utils/work';
import { RECORDS_A_STEP } from '../shelf';
import { byPlace, reaching, type Clipping, type Stack } from './clipping';

/** Takes a highlight into one that holds its text, if that one does. */
function absorb(
  kept: Clipping,
  leftover: Clipping,
  scale: Stack['scale'],
): boolean {
  const { text, earlierTexts = [] } = leftover.quote;
  if (
    scale === 'none'
      ? kept.quote.text !== text
      : !kept.quote.text.includes(text)
  ) {
    return false;
  }
  for (const earlier of earlierTexts.concat(text)) {
    (kept.quote.earlierTexts ??= []).push(earlier);
  }
  // A note on the leftover now belongs to the one that stays.
  kept.first = Math.min(kept.first, leftover.first);
  kept.last = Math.max(kept.last, leftover.last);
  leftover.isLeftover = true;
  return true;
}

/** A Kindle keeps every version of an adjusted highlight. Each goes into the one that covers it. */
export function* withoutLeftovers({
  highlights,
  scale,
}: Stack): Work<Clipping[]> {
  let overlapping: Clipping[] = [];
  let done = 0;
  for (const highlight of byPlace(highlights)) {
    overlapping = reaching(overlapping, highlight.first);
    if (!overlapping.some(other => absorb(other, highlight, scale))) {
      overlapping.forEach(other => absorb(highlight, other, scale));
      overlapping.push(highlight);
    }
    if (done++ % RECORDS_A_STEP === 0) {
      yield;
    }
  }
  return highlights.filter(highlight => !highlight.isLeftover);
}
