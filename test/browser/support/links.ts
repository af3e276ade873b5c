export const published = app => app.see(/^Published$/);

export const copiedText = app =>
  app.page.evaluate(() => device.state.get().copiedText);

export const setOnline = (app, online) =>
  app.page.evaluate(value => device.setOnline(value), online);

export async function startLink(app) {
  await app.tap('Library', 'Share links', 'New link');
  await app.fill('Who is it for?', 'Book club');
}

/** From the preview: publishes, copies the link, and opens it in the recipient's tab. */
export async function publishAndOpen(app) {
  await app.tap('Publish');
  await app.dialog(/^Link for/).waitFor();
  await app.tap('Copy link');
  await published(app);
  const tab = await app.page.context().newPage();
  await tab.goto(await copiedText(app));
  await app.page.bringToFront();
  await app.tap('Close');
  return tab;
}

export async function reloaded(tab) {
  await tab.reload();
  return tab.locator('body').textContent();
}

/** A server that lacks a page's parts asks for them with a 409, which Chromium logs as an error. */
export const expectAskedForParts = app =>
  expect([...new Set(app.errors.splice(0))]).toEqual([
    expect.stringContaining('status of 409'),
  ]);
