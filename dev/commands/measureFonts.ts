// Run `npx tsx dev/commands/measureFonts.ts` after changing a font of the quote images.
import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { FONTS } from '../../src/constants/theme';

const FACES = ['serif', 'serifItalic', 'serifBold', 'medium'] as const;
const LATIN = [0x20, 0x17f] as const;
const GREEK_AND_CYRILLIC = [0x386, 0x45f] as const;
const PUNCTUATION = [0x2010, 0x2026] as const;

function measure(face: (typeof FACES)[number]) {
  const font = create(readFileSync(`assets/fonts/${FONTS[face]}.ttf`)) as Font;
  const thousandths = (code: number) =>
    font.hasGlyphForCodePoint(code)
      ? (font.glyphForCodePoint(code).advanceWidth * 1000) / font.unitsPerEm
      : 0;
  return [LATIN, GREEK_AND_CYRILLIC, PUNCTUATION].map(([first, last]) => ({
    first,
    thousandths: Array.from({ length: last - first + 1 }, (_, at) =>
      Math.ceil(thousandths(first + at)),
    ),
  }));
}

writeFileSync(
  'src/notebook/cards/letterWidths.json',
  JSON.stringify(Object.fromEntries(FACES.map(face => [face, measure(face)]))),
);
