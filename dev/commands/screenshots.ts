import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/types/model';
import { startBuiltApp } from '../builtApp';
import { launchChromium } from '../chromium';
import { TOURS } from '../tours';
import { takeTour } from '../tours/takeTour';

const THEMES = ['dark', 'light'] as const;
const SCREENS = {
  '320': { width: 320, height: 640, textScale: 1 },
  '430': { width: 430, height: 932, textScale: 1 },
  large: { width: 360, height: 780, textScale: 2 },
};
const AT_ONCE = 3;

const { values } = parseArgs({
  options: {
    set: { type: 'string', default: '' },
    tour: { type: 'string', default: '' },
  },
});

const sets = THEMES.flatMap(theme =>
  LANGUAGES.flatMap(language =>
    Object.entries(SCREENS).map(([screen, size]) => ({
      name: `${theme}-${language}-${screen}`,
      theme,
      language,
      ...size,
    })),
  ),
).filter(({ name }) => name.match(values.set));
const tours = TOURS.filter(([name]) => name.match(values.tour));

async function capture() {
  const [app, browser] = await Promise.all([
    startBuiltApp('production'),
    launchChromium(),
  ]);
  const jobs = sets.flatMap(({ name: set, ...conditions }) =>
    tours.map(
      ([tourName, tour]) =>
        () =>
          takeTour(browser, app.url, tour, conditions, async (stop, page) => {
            await page.screenshot({
              path: `screenshots/${set}/${tourName}-${stop}.png`,
            });
          }).catch(error => {
            console.error(`${set}, ${tourName}: ${error.message}`);
            process.exitCode = 1;
          }),
    ),
  );
  async function work() {
    while (jobs.length > 0) {
      await jobs.shift()!();
    }
  }
  await rm('screenshots', { recursive: true, force: true });
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  await Promise.all([browser.close(), app.close()]);
  console.log(`Captured ${sets.length} sets in screenshots/`);
}

capture();
