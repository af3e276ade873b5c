import type { Lettering } from './measure';
import type { Paragraph } from './paragraphs';
import type { wrap } from './wrap';

/** Where and how a text is set. Lengths here are in points. */
export interface Column extends Lettering {
  width: number;
  centered?: boolean;
  verse?: boolean;
}

export interface Line {
  text: string;
  top: number;
  indent: number;
  width: number;
  rightToLeft: boolean;
  opens?: 'stanza' | 'paragraph';
}

/** Text with every line in its place, so that no text engine has to break it. */
export interface Block extends Column {
  size: number;
  lineHeight: number;
  height: number;
  lines: Line[];
}

const VERSE_TURNOVER_EMS = 1.2;
const STANZA_GAP = 0.7;
const PARAGRAPH_GAP = 0.35;

/** Large type wants its lines closer together. */
const leadingAt = (size: number) => Math.max(1.2, 1.53 - size * 0.007);

export function setBlock(
  paragraphs: Paragraph[],
  column: Column,
  size: number,
  breakLines: typeof wrap,
): Block {
  const { width, verse, centered } = column;
  const lineHeight = size * leadingAt(size);
  const turnover = verse && !centered ? VERSE_TURNOVER_EMS : 0;
  const paragraphGap = verse ? 0 : PARAGRAPH_GAP;
  const lines: Line[] = [];
  let height = 0;
  for (const paragraph of paragraphs) {
    const { afterBlankLine, rightToLeft } = paragraph;
    const opening = afterBlankLine ? 'stanza' : 'paragraph';
    if (lines.length > 0) {
      height += lineHeight * (afterBlankLine ? STANZA_GAP : paragraphGap);
    }
    breakLines(paragraph, width / size, turnover).forEach((line, at) => {
      lines.push({
        text: line.text,
        top: height,
        indent: line.indent * size,
        width: line.width * size,
        rightToLeft,
        opens: at === 0 ? opening : undefined,
      });
      height += lineHeight;
    });
  }
  return { ...column, size, lineHeight, height, lines };
}

/** How full a part must be before it may end early, at a stanza or a paragraph. */
const FULL_ENOUGH = 0.6;

function endOfPart({ lines, lineHeight }: Block, start: number, room: number) {
  const lowestTop = lines[start]!.top + room - lineHeight;
  let full = start + 1;
  while (full < lines.length && lines[full]!.top <= lowestTop) {
    full++;
  }
  if (full === lines.length) {
    return full;
  }
  for (const seam of ['stanza', 'paragraph']) {
    for (let end = full; end - start >= (full - start) * FULL_ENOUGH; end--) {
      if (lines[end]!.opens === seam) {
        return end;
      }
    }
  }
  return full;
}

/** Cuts a block into parts that are each at most `room` high. */
export function cutBlock(block: Block, room: number): Block[] {
  const parts: Block[] = [];
  for (let start = 0; start < block.lines.length; ) {
    const { top } = block.lines[start]!;
    const end = endOfPart(block, start, room);
    parts.push({
      ...block,
      height: block.lines[end - 1]!.top - top + block.lineHeight,
      lines: block.lines
        .slice(start, end)
        .map(line => ({ ...line, top: line.top - top })),
    });
    start = end;
  }
  return parts.length > 0 ? parts : [block];
}
