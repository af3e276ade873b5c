import type { Work } from '../../../utils/work';
import { byPlace, reaching, type Clipping, type Stack } from './clipping';

/** A Kindle keeps every version of an adjusted highlight. Each goes into the one that covers it. */
export function* withoutLeftovers({
  highlights,
  scale,
}: Stack): Work<Clipping[]> {
  const leftovers = new Set<Clipping>();
  const covers = ({ quote: whole }: Clipping, { quote: part }: Clipping) =>
    scale === 'none'
      ? whole.text === part.text
      : whole.text.includes(part.text);

  function absorb(kept: Clipping, leftover: Clipping) {
    const earlierTexts = (kept.quote.earlierTexts ??= []);
    leftover.quote.earlierTexts?.forEach(text => earlierTexts.push(text));
    earlierTexts.push(leftover.quote.text);
    // A note on the leftover now belongs to the one that stays.
    kept.first = Math.min(kept.first, leftover.first);
    kept.last = Math.max(kept.last, leftover.last);
    leftovers.add(leftover);
  }

  let overlapping: Clipping[] = [];
  for (const highlight of byPlace(highlights)) {
    overlapping = reaching(overlapping, highlight.first);
    const fuller = overlapping.find(other => covers(other, highlight));
    if (fuller) {
      absorb(fuller, highlight);
    } else {
      overlapping
        .filter(other => covers(highlight, other))
        .forEach(other => absorb(highlight, other));
      overlapping = overlapping.filter(other => !leftovers.has(other));
      overlapping.push(highlight);
    }
    yield;
  }
  return highlights.filter(highlight => !leftovers.has(highlight));
}
