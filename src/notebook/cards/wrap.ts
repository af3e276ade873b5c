import type { Paragraph } from './paragraphs';

/** Lengths are in ems. */
export interface WrappedLine {
  text: string;
  indent: number;
  /** With the indent. */
  width: number;
}

const MOST_LINES_TO_BALANCE = 8;
const BALANCING_STEP = 0.25;

/** Fills each line in turn. Only a word that is wider than a whole line is split. */
export function wrap(
  { words, indent }: Paragraph,
  measure: number,
  turnoverIndent: number,
): WrappedLine[] {
  let line = { text: '', indent, width: indent };
  const lines = [line];
  for (const word of words) {
    const room = measure - (line.text ? turnoverIndent : indent);
    const pieces = word.width <= room ? [word] : word.letters;
    for (const { text, width, gap } of pieces) {
      if (line.text && line.width + gap + width > measure) {
        line = { text, indent: turnoverIndent, width: turnoverIndent + width };
        lines.push(line);
      } else {
        line.text += gap ? ` ${text}` : text;
        line.width += gap + width;
      }
    }
  }
  return lines;
}

/** As many lines as `wrap` gives, but of even length, so that no word is left alone on the last. */
export const wrapEvenly: typeof wrap = (paragraph, measure, turnoverIndent) => {
  let best = wrap(paragraph, measure, turnoverIndent);
  if (best.length === 1 || best.length > MOST_LINES_TO_BALANCE) {
    return best;
  }
  const narrowest =
    Math.max(...paragraph.words.map(word => word.width)) +
    Math.max(paragraph.indent, turnoverIndent);
  for (let room = measure; room > narrowest; room -= BALANCING_STEP) {
    const lines = wrap(paragraph, room, turnoverIndent);
    if (lines.length > best.length) {
      break;
    }
    best = lines;
  }
  return best;
};
