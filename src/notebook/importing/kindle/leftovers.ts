import type { Work } from '../../../utils/work';
import { inSteps } from '../shelf';
import { byPlace, reaching, type Clipping, type Stack } from './clipping';

/** Takes a highlight into one that holds its text, if that one does. */
function absorb(
  kept: Clipping,
  leftover: Clipping,
  scale: Stack['scale'],
): boolean {
  const { text, earlierTexts } = leftover.quote;
  const whole = kept.quote.text;
  const holdsIt =
    scale !== 'none' && whole.length > text.length
      ? whole.includes(text)
      : whole === text;
  if (!holdsIt) {
    return false;
  }
  const earlier = (kept.quote.earlierTexts ??= []);
  earlierTexts?.forEach(version => earlier.push(version));
  earlier.push(text);
  // A note on the leftover now belongs to the one that stays.
  kept.first = Math.min(kept.first, leftover.first);
  kept.last = Math.max(kept.last, leftover.last);
  leftover.isLeftover = true;
  return true;
}

/** Of a highlight and those that it overlaps, the ones that it leaves standing. */
function meet(highlight: Clipping, others: Clipping[], scale: Stack['scale']) {
  return others.some(other => absorb(other, highlight, scale))
    ? others
    : [...others.filter(other => !absorb(highlight, other, scale)), highlight];
}

/** A Kindle keeps every version of an adjusted highlight. This leaves the fullest, in order of place. */
export function* withoutLeftovers({
  highlights,
  scale,
}: Stack): Work<Clipping[]> {
  let standing: Clipping[] = [];
  let furthest = -1;
  yield* inSteps(highlights.sort(byPlace), highlight => {
    standing =
      highlight.first > furthest
        ? [highlight]
        : meet(highlight, reaching(standing, highlight.first), scale);
    furthest = Math.max(furthest, highlight.last);
  });
  return highlights.filter(highlight => !highlight.isLeftover);
}
