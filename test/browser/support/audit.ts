import axe from 'axe-core';
import { takeTour } from '../../../dev/tours/takeTour';
import { theBrowser } from './reader';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch']
  .map(role => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

const CONDITIONS = [
  { theme: 'dark', language: 'en', width: 390, height: 844 },
  { theme: 'light', language: 'es', width: 320, height: 640 },
  { theme: 'dark', language: 'pt', width: 430, height: 932 },
  { theme: 'light', language: 'en', width: 390, height: 844 },
];

async function violations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const result = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }).then(all => all.violations),
  );
  return result.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

const smallTargets = page =>
  page
    .locator(`#phone :is(${CONTROLS}):not([aria-hidden=true] *)`)
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 48,
        )
        .map(control => `under 48 points: ${control.ariaLabel}`),
    );

/** Checks every stop of a tour with axe-core, and every request that the app made on the way. */
async function auditTour(tour, conditions) {
  const problems = [];
  const { errors, requests } = await takeTour(
    theBrowser(),
    process.env.APP_URL,
    tour,
    conditions,
    async (stop, page) => {
      const found = [
        ...(await violations(page)),
        ...(await smallTargets(page)),
      ];
      problems.push(...found.map(problem => `${stop}: ${problem}`));
    },
  );
  const calls = requests
    .filter(url => !/^(blob|data):/.test(url))
    .map(url => url.replace(process.env.APP_URL, ''))
    // The page and its assets stand for the installed app.
    .filter(path => !/^\/(assets\/|\?|$)/.test(path));
  return { problems: [...problems, ...errors], calls };
}

export function testTours(tours) {
  Object.entries(tours).forEach(([name, tour], index) => {
    test(`the ${name} tour is accessible, and sends only cover lookups${
      tour.publishes ? ' and its link' : ''
    }`, async () => {
      const { problems, calls } = await auditTour(
        tour,
        CONDITIONS[index % CONDITIONS.length],
      );
      const allowed = tour.publishes
        ? /^\/(catalogue|shares)\//
        : /^\/catalogue\//;
      expect(problems).toEqual([]);
      expect(calls.filter(path => !allowed.test(path))).toEqual([]);
    });
  });
}
