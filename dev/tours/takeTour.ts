import type { Browser, Page } from 'playwright-core';
import { translator } from '../../src/i18n';
import type { Language } from '../../src/types/model';
import { openPhone } from '../phone';
import type { Tour } from './tour';

export interface Conditions {
  theme: 'dark' | 'light';
  language: Language;
  width: number;
  height: number;
  textScale?: number;
}

/** Longer than a sheet takes to leave, or a list to lay itself out. */
const SETTLE_MS = 250;

/** Walks a tour on a fresh install, calling `visit` at each stop. */
export async function takeTour(
  browser: Browser,
  url: string,
  { notebook, query = '', walk }: Tour,
  { theme, language, textScale = 1, ...viewport }: Conditions,
  visit: (name: string, page: Page) => Promise<void>,
) {
  const settings = { name: 'settings', value: JSON.stringify({ theme }) };
  const phone = await openPhone(browser, url + query, {
    viewport,
    locale: language,
    colorScheme: theme,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: url, localStorage: [settings] }],
    },
  });
  const enlargeText = (page: Page) =>
    page === phone.page
      ? page.evaluate(scale => device.scaleText(scale), textScale)
      : page.evaluate(
          size => document.documentElement.style.setProperty('font-size', size),
          `${textScale}em`,
        );
  try {
    await enlargeText(phone.page);
    if (notebook === 'sample') {
      await phone.page.evaluate(() => device.loadSample());
      await phone.ready();
    }
    await walk({
      ...phone,
      t: translator(language),
      async stop(name, page = phone.page) {
        await page.waitForTimeout(SETTLE_MS);
        if (textScale > 1) {
          await enlargeText(page);
          await page.waitForTimeout(SETTLE_MS);
        }
        await visit(name, page);
      },
    });
    return phone;
  } finally {
    await phone.page.context().close();
  }
}
