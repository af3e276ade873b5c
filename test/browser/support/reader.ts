import waitForExpect from 'wait-for-expect';
import { launchChromium } from '../../../dev/chromium';
import { openPhone } from '../../../dev/phone';

const PATIENCE_MS = 20000;

export const eventually = check => waitForExpect(check, PATIENCE_MS);

let browser;
let phones = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const errors = phones.flatMap(phone => phone.errors);
  await Promise.all(browser.contexts().map(context => context.close()));
  phones = [];
  expect(errors).toEqual([]);
});

afterAll(() => browser.close());

export const theBrowser = () => browser;

/** A fresh install, holding these rows or the 'sample' notebook. Any console error fails the test. */
export async function openApp(notebook?, { query = '', ...options } = {}) {
  const phone = await openPhone(browser, process.env.APP_URL + query, {
    reducedMotion: 'reduce',
    ...options,
  });
  const { page } = phone;
  phones.push(phone);
  page.setDefaultTimeout(PATIENCE_MS);
  if (notebook) {
    await page.evaluate(
      rows => (rows === 'sample' ? device.loadSample() : device.load(rows)),
      notebook,
    );
    await phone.ready();
  }
  return {
    ...phone,
    /** Restarts the app, and gives the rows that it had on disk. */
    stored: () => page.evaluate(() => device.read()),
  };
}

/** A recycling list keeps its rows in any order in the page, so go by where they show. */
export const labelsFromTop = controls =>
  controls.evaluateAll(all =>
    all
      .map(control => ({
        label: (control.ariaLabel ?? control.innerText).split(/[,\n]/)[0],
        box: control.getBoundingClientRect(),
      }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ label }) => label),
  );
