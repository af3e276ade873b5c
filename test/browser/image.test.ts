import { imageSize } from 'image-size';
import { readFile } from 'node:fs/promises';
import { ODD_SCRIPTS, prose, STANZA } from '../cards/samples';
import { aBook, aQuote } from '../support/rows';
import { eventually, openApp } from './support/reader';

const STYLES = ['Page', 'Gilded', 'Poster'];
const MARGIN = 18;

async function openImageOf(quoteFields, bookFields = {}) {
  const book = aBook({ author: 'Jane Austen', ...bookFields });
  const app = await openApp(
    { books: [book], quotes: [aQuote({ bookId: book.id, ...quoteFields })] },
    { viewport: { width: 320, height: 568 } },
  );
  const downloads = [];
  app.page.on('download', download => downloads.push(download));
  await app.tap(/^Quote of the day/, 'Share as image');
  return {
    ...app,
    preview: app.page.getByRole('img', { name: /^Preview/ }),
    async received(count) {
      await eventually(() => expect(downloads).toHaveLength(count), 30000);
      return Promise.all(
        downloads.splice(0).map(async file => readFile(await file.path())),
      );
    },
  };
}

/** Each text as the browser drew it, in the card's own points. */
const drawnTexts = preview =>
  preview.evaluate(card => {
    const frame = card.getBoundingClientRect();
    const scale = 360 / frame.width;
    return Array.from(card.querySelectorAll('[dir]:not(:empty)'), text => {
      const box = text.getBoundingClientRect();
      const middle = (box.top + box.height / 2 - frame.top) * scale;
      const { fontSize } = getComputedStyle(text);
      return {
        text: text.textContent,
        left: (box.left - frame.left) * scale,
        right: (box.right - frame.left) * scale,
        top: middle - parseFloat(fontSize) / 2,
        bottom: middle + parseFloat(fontSize) / 2,
      };
    });
  });

const overlap = (a, b) =>
  a !== b &&
  a.left < b.right &&
  b.left < a.right &&
  a.top < b.bottom &&
  b.top < a.bottom;

const strays = texts =>
  texts.filter(
    text =>
      Math.min(text.left, text.top, 360 - text.right, 450 - text.bottom) <
        MARGIN || texts.some(other => overlap(text, other)),
  );

async function expectNoStrays(app) {
  for (const style of STYLES) {
    await app.tap(style);
    await eventually(async () => {
      const texts = await drawnTexts(app.preview);
      expect(texts.length).toBeGreaterThan(12);
      expect(strays(texts)).toEqual([]);
    });
  }
}

/** Where the dark ink of that line ends in the PNG, in points. */
const endOfInk = (page, png, line) =>
  page.evaluate(
    async ([base64, { top, bottom }]) => {
      const image = Object.assign(new Image(), {
        src: `data:image/png;base64,${base64}`,
      });
      await image.decode();
      const canvas = new OffscreenCanvas(1080, 1350).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(
        0,
        top * 3,
        1080,
        (bottom - top) * 3,
      );
      return (
        data.reduce(
          (end, red, at) =>
            at % 4 === 0 && red < 100 ? Math.max(end, (at / 4) % 1080) : end,
          0,
        ) / 3
      );
    },
    [png.toString('base64'), line],
  );

test('each style gives a PNG of 1080 by 1350 that shows what the preview does', async () => {
  const app = await openImageOf({ text: STANZA, kind: 'verse' });
  expect(await app.preview.getAttribute('aria-label')).toMatch(
    /fearful symmetry\? Emma JANE AUSTEN$/,
  );
  const line = (await drawnTexts(app.preview))[3];
  expect(line.text).toContain('Could frame thy fearful symmetry?');

  const pngs = [];
  for (const style of STYLES) {
    await app.tap(style, 'Share image');
    pngs.push(...(await app.received(1)));
  }
  for (const png of pngs) {
    expect(imageSize(png)).toEqual({ type: 'png', width: 1080, height: 1350 });
  }
  expect(new Set(pngs.map(png => png.toString('hex'))).size).toBe(3);
  expect(await endOfInk(app.page, pngs[0], line)).toBeCloseTo(line.right, -1);
});

test('a long quote goes out as numbered cards, once the disk has room', async () => {
  const app = await openImageOf({ text: prose(1250) }, { author: undefined });
  await expectNoStrays(app);
  await app.tap('Next image');
  await app.page.evaluate(() => device.setDiskFull(true));
  await app.tap('Share 2 images');
  await app.see(/out of space/);
  await app.page.evaluate(() => device.setDiskFull(false));
  await app.tap('OK', 'Share 2 images');

  const [first, second] = await app.received(2);
  expect(imageSize(second)).toMatchObject({ width: 1080, height: 1350 });
  expect(first.equals(second)).toBe(false);
  await app.see('Image 2 of 2');
});

test.each([
  [
    'one enormous word and the longest title',
    { text: 'W'.repeat(900) },
    { title: 'W'.repeat(300), author: prose(1000) },
  ],
  [
    'other scripts',
    { text: `${'‱'.repeat(30)}\n${ODD_SCRIPTS.repeat(8)}` },
    { title: '猫'.repeat(300) },
  ],
])(
  'no text leaves its card or runs into another, with %s',
  async (_, quote, book) => {
    const app = await openImageOf(quote, book);
    await expectNoStrays(app);
  },
);
