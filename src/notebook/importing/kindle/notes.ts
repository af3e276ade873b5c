import type { Work } from '../../../utils/work';
import { byPlace, reaching, type Clipping, type Stack } from './clipping';

/** The last draft of each note, by place. A page holds many notes, so there a draft must also begin the next. */
export function* withoutDrafts({ notes, scale }: Stack): Work<Clipping[]> {
  const kept: Clipping[] = [];
  for (const note of notes.sort(byPlace)) {
    const draft = kept[kept.length - 1];
    if (
      draft?.first === note.first &&
      (scale === 'location' || note.quote.text.startsWith(draft.quote.text))
    ) {
      note.quote.earlierTexts = draft.quote.earlierTexts ?? [];
      note.quote.earlierTexts.push(draft.quote.text);
      kept.pop();
    }
    kept.push(note);
    yield;
  }
  return kept;
}

/** A Kindle puts a note where its highlight ends, and writes the two at about the same time. */
const likeliestFor = (note: Clipping) => (a: Clipping, b: Clipping) =>
  Number(b.last === note.last) - Number(a.last === note.last) ||
  Math.abs(a.order - note.order) - Math.abs(b.order - note.order) ||
  Number(b.quote.date === note.quote.date) -
    Number(a.quote.date === note.quote.date);

/** Gives each note to the highlight that holds it, and returns those that have none. Both come in order of place. */
export function* attachNotes(
  notes: Clipping[],
  highlights: Clipping[],
): Work<Clipping[]> {
  const ahead = [...highlights].reverse();
  const lone: Clipping[] = [];
  let holding: Clipping[] = [];
  for (const note of notes) {
    while (ahead.length > 0 && ahead[ahead.length - 1]!.first <= note.first) {
      holding.push(ahead.pop()!);
    }
    holding = reaching(holding, note.first);
    const owner = [...holding].sort(likeliestFor(note))[0]?.quote;
    if (owner) {
      (owner.notes ??= []).push(note.quote.text);
      note.quote.earlierTexts?.forEach(draft =>
        (owner.earlierNotes ??= []).push(draft),
      );
    } else {
      lone.push(note);
    }
    yield;
  }
  return lone;
}
