// No compiler reads the phone projects in CI, so these keep their files in step.
import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '../../contract/vocabulary';
import { version } from '../../package.json';

const matchesIn = (file, pattern) =>
  [...readFileSync(file, 'utf8').matchAll(pattern)]
    .map(match => match[1])
    .sort();

const INFO = 'ios/Frasario/Info.plist';

test.each(LANGUAGES)('iOS explains every permission in %s', language => {
  const asked = matchesIn(INFO, /<key>(\w+UsageDescription)</g);
  expect(asked).toContain('NSMicrophoneUsageDescription');
  expect(
    matchesIn(
      `ios/Frasario/${language}.lproj/InfoPlist.strings`,
      /^"(\w+)" = "[^"]+";$/gm,
    ),
  ).toEqual(asked);
});

test('iOS registers every font', () => {
  const fonts = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  expect(matchesIn(INFO, />fonts\/(.+)</g)).toEqual(fonts.sort());
});

test("both projects carry the package's version", () => {
  expect([
    ...matchesIn('android/app/build.gradle', /versionName "(.+)"/g),
    ...matchesIn(
      'ios/Frasario.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ]).toEqual([version, version, version]);
});

test("Android keeps the notebook out of Google's backup", () => {
  expect(
    matchesIn(
      'android/app/src/main/AndroidManifest.xml',
      /allowBackup="(\w+)"/g,
    ),
  ).toEqual(['false']);
});
