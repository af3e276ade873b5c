import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  COVER_COLORS,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from '../../contract/palette';
import { prepareBytes, prepareText, type Prepared } from '../http/prepared';

export type Assets = Awaited<ReturnType<typeof loadAssets>>;

export const ASSETS_PATH = '/shares/assets';

const FONT_SHEETS = [
  '@fontsource-variable/literata/wght.css',
  '@fontsource-variable/literata/wght-italic.css',
  '@fontsource-variable/inter/wght.css',
];
const OWN_SHEETS = ['base', 'shelf', 'chapter', 'quotes', 'paging', 'print'];

const readBeside = (file: string, name: string) =>
  readFileSync(path.resolve(path.dirname(file), name));

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

const colorSheet = [
  `:root { ${variables(LIGHT_PALETTE)} }`,
  `@media screen and (prefers-color-scheme: dark) {
    :root { ${variables(DARK_PALETTE)} }
  }`,
  ...COVER_COLORS.map(color => `[data-cloth='${color}'] { --cloth: ${color} }`),
].join('\n');

/** The stylesheet, fonts and icon. Each name holds its file's hash, so browsers may keep it for good. */
export async function loadAssets() {
  const files = new Map<string, Prepared>();

  function serve(name: string, file: Prepared): string {
    const servedName = `${file.hash.slice(0, 12)}-${path.basename(name)}`;
    files.set(servedName, file);
    return `${ASSETS_PATH}/${servedName}`;
  }

  function fontSheet(name: string): string {
    const sheet = createRequire(__filename).resolve(name);
    return readFileSync(sheet, 'utf8').replace(/(?<=url\()[^)]+/g, font =>
      serve(font, prepareBytes('font/woff2', readBeside(sheet, font))),
    );
  }

  const css = [
    ...FONT_SHEETS.map(fontSheet),
    colorSheet,
    ...OWN_SHEETS.map(name => readBeside(__filename, `styles/${name}.css`)),
  ].join('\n');
  const icon = readBeside(__filename, '../../assets/icon.svg').toString();
  return {
    files,
    stylesheet: serve('page.css', await prepareText('text/css', css)),
    icon: serve('icon.svg', await prepareText('image/svg+xml', icon)),
  };
}
