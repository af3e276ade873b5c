import { TOURS } from '../../dev/tours';
import { auditTour } from './support/audit';

const CONDITIONS = [
  { theme: 'dark', language: 'en', width: 390, height: 844 },
  { theme: 'light', language: 'es', width: 320, height: 640 },
  { theme: 'dark', language: 'pt', width: 430, height: 932 },
  { theme: 'light', language: 'en', width: 390, height: 844 },
];

describe('every stop is accessible, and nothing is sent but cover lookups and published links', () => {
  TOURS.forEach(([name, tour], index) => {
    test(`the ${name} tour`, async () => {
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
});
