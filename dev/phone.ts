import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from 'playwright-core';

export type Phone = ReturnType<typeof drive>;
type Name = string | RegExp;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** A label may go on, after a comma, with a subtitle or other details. */
const withDetails = (name: Name) =>
  typeof name === 'string'
    ? new RegExp(
        `^${name
          .replace(/\s+/g, ' ')
          .replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`,
      )
    : name;

/** Opens the app in a phone-sized browser with storage of its own. */
export async function openPhone(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...options,
  });
  const phone = drive(await context.newPage());
  await phone.page.goto(url);
  await phone.ready();
  return phone;
}

/** Uses the app as a reader does: by what things are, and what they are called. */
function drive(page: Page) {
  const errors: string[] = [];
  const requests: string[] = [];
  page.on('pageerror', error => errors.push(String(error.stack)));
  page.on(
    'console',
    entry => entry.type() === 'error' && errors.push(entry.text()),
  );
  page.on('request', request => requests.push(request.url()));

  const named = (role: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    page.getByRole(role, { name, exact: true });
  const control = (name: Name) =>
    CONTROL_ROLES.map(role => named(role)(withDetails(name))).reduce(
      (any: Locator, next) => any.or(next),
    );
  /** Leaves out the screens that are covered. */
  const text = (words: Name) =>
    page
      .getByText(words)
      .and(page.locator('#phone :not([aria-hidden=true] *)'));
  const ready = () =>
    page.getByRole('tablist', { includeHidden: true }).waitFor();

  return {
    page,
    errors,
    requests,
    ready,
    control,
    text,
    field: named('textbox'),
    heading: named('heading'),
    dialog: named('dialog'),
    see: (words: Name) => text(words).first().waitFor(),
    seeNo: (words: Name) => text(words).first().waitFor({ state: 'detached' }),
    fill: (name: Name, value: string) => named('textbox')(name).fill(value),
    async tap(...names: Name[]) {
      for (const name of names) {
        await control(name).click();
      }
    },
    /** Types into a field and presses Enter. */
    async enter(name: Name, value: string) {
      await named('textbox')(name).fill(value);
      await page.keyboard.press('Enter');
    },
    /** Taps a control that opens the system's picker, and picks this file. */
    async pick(name: Name, file: Parameters<Locator['setInputFiles']>[0]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(name).click(),
      ]);
      await chooser.setFiles(file);
    },
    /** Kills the app and starts it again. */
    async restart() {
      await page.reload();
      await ready();
    },
  };
}
