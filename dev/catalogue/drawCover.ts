import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { encode } from 'jpeg-js';
import { MOTIFS, PALETTES, type Artwork } from './artwork';

const FONT_FILES = ['Literata-SemiBold.ttf', 'Inter-Regular.ttf'].map(name =>
  join(__dirname, '../../assets/fonts', name),
);
const TITLE_LINE = /\S.{0,16}(?= |$)|\S+/g;
const JPEG_QUALITY = 88;

export interface CoverDesign {
  title: string;
  author?: string;
  artwork: Artwork;
}

const asText = (text: string) => `<![CDATA[${text}]]>`;

function titleSvg(title: string): string {
  const lines = title.match(TITLE_LINE) ?? [];
  const longest = Math.max(...lines.map(line => line.length));
  const size = Math.min(84, 540 / longest, 105 / lines.length);
  return lines
    .map((line, index) => {
      const y = 118 + (index - (lines.length - 1) / 2 + 0.3) * size * 1.15;
      return `<text x="200" y="${y}" font-size="${size}">${asText(
        line,
      )}</text>`;
    })
    .join('');
}

function coverSvg({ title, author = '', artwork }: CoverDesign): string {
  const [motif, palette] = artwork;
  const { ground, accent, ink } = PALETTES[palette];
  const byline = asText(author.toUpperCase());
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 600">
    <rect width="400" height="600" fill="${ground}"/>
    <clipPath id="medallion"><circle r="130"/></clipPath>
    <g transform="translate(200 350)" clip-path="url(#medallion)" fill="${accent}" color="${ground}">
      <circle r="130" opacity="0.12"/>${MOTIFS[motif]}
    </g>
    <g fill="none" stroke="${accent}" stroke-width="1.5">
      <rect x="16" y="16" width="368" height="568"/>
      <circle cx="200" cy="350" r="137"/>
    </g>
    <g fill="${ink}" text-anchor="middle">
      <g font-family="Literata" font-weight="600">${titleSvg(title)}</g>
      <text x="200" y="543" font-family="Inter" font-size="16" letter-spacing="2">${byline}</text>
    </g>
  </svg>`;
}

/** A JPEG of this width, in the proportions of a paperback. */
export function drawCover(design: CoverDesign, width: number): Buffer {
  const { pixels, height } = new Resvg(coverSvg(design), {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  }).render();
  return encode({ data: pixels, width, height }, JPEG_QUALITY).data;
}
