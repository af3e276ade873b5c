import { findMissingFeatures } from '../../dev/commands/phones/missingFeatures';
import {
  problemsInBundle,
  problemsInLinking,
} from '../../dev/commands/phones/problems';

const bundleOf = (module, code = '', source = code) => ({
  file: 'ios.js',
  code,
  modules: new Map([[module, source]]),
  moduleAt: () => module,
});

test.each([
  ['new TextDecoder()', 'TextDecoder'],
  ['new globalThis.TextDecoder()', 'TextDecoder'],
  ['rows.map(structuredClone)', 'structuredClone'],
  ['Buffer.from(text)', 'Buffer'],
  ['rows.toSorted()', 'toSorted'],
  ['rows?.toSorted()', 'toSorted'],
  ['Object.groupBy(rows, text)', 'Object.groupBy'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['globalThis.crypto.subtle.digest(text)', 'crypto.subtle'],
  ['AbortSignal.timeout(1)', 'AbortSignal.timeout'],
])('%s would throw on a phone', (code, name) => {
  expect(findMissingFeatures(`(rows, text) => ${code}`)).toMatchObject([
    { name },
  ]);
});

test.each([
  'typeof TextDecoder',
  'Boolean(globalThis.TextDecoder && Intl.Segmenter)',
  'Buffer => Buffer.from("")',
  'rows => rows.toSorted?.()',
  'btoa(new TextEncoder().encode("").join())',
])('%s is safe on a phone', code => {
  expect(findMissingFeatures(code)).toEqual([]);
});

test('a review covers one library, never the app', () => {
  const code = 'crypto.randomUUID()';
  expect(problemsInBundle(bundleOf('node_modules/uuid/v4.js', code))).toEqual(
    [],
  );
  expect(problemsInBundle(bundleOf('src/ids.ts', code))).toEqual([
    'src/ids.ts uses crypto.randomUUID, which phones lack (ios.js:1)',
  ]);
});

test.each(['dev', 'test', 'bench', 'server'])(
  'nothing from %s/ may ship',
  folder => {
    expect(problemsInBundle(bundleOf(`${folder}/a.ts`))).toHaveLength(1);
    expect(problemsInBundle(bundleOf(`node_modules/a/${folder}/a.js`))).toEqual(
      [],
    );
  },
);

test.each([
  "export default { saved: 'Saved {{days, relativetime}}' };",
  "export default { books: 'In {{titles, list}}' };",
])('%s reaches what phones lack through a library', source => {
  expect(problemsInBundle(bundleOf('src/a.ts', '', source))).toHaveLength(1);
});

test('a native library must link on both phones', () => {
  expect(
    problemsInLinking({ half: { platforms: { android: {}, ios: null } } }),
  ).toEqual(['half is not linked on ios']);
});
