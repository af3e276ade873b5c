import { createScriptedDictation } from '../../dev/standIns/scriptedDictation';
import { createSwitchablePermissions } from '../../dev/standIns/switchablePermissions';
import { createPhoneDictation } from '../../src/services/native/dictation';
import { PHONES, Platform, settle } from './models/reactNative';
import { recogniser } from './models/voice';

jest.mock('react-native', () => require('./models/reactNative'));
jest.mock('@react-native-voice/voice', () => require('./models/voice'));
jest.useFakeTimers();

function open(
  where,
  { installed = ['en-US'], choice = 'willGrant', languages = [] } = {},
) {
  const permissions = createSwitchablePermissions({ dictation: choice });
  if (where === 'the stand-in') {
    const dictation = createScriptedDictation(permissions);
    dictation.setScript({ say: 'All is well', millisecondsPerWord: 1 });
    return { ...dictation, speak: () => jest.advanceTimersByTime(3) };
  }
  Platform.OS = where;
  recogniser.reset(installed);
  return {
    ...createPhoneDictation(permissions, languages),
    speak: () => ['All', 'is', 'well'].forEach(recogniser.hear),
    isListening: () => recogniser.locale !== undefined,
  };
}

async function listen(dictation, language = 'en') {
  const heard = { texts: [], ends: [] };
  await dictation.start(language, {
    onTranscript: text => heard.texts.push(text),
    onEnd: failure => heard.ends.push(failure ?? 'well'),
  });
  await settle();
  return heard;
}

describe.each(['the stand-in', ...PHONES])('dictation on %s', where => {
  test('gives the whole transcript each time, and ends once', async () => {
    const dictation = open(where);
    const heard = await listen(dictation);
    dictation.speak();
    expect(heard).toEqual({
      texts: ['All', 'All is', 'All is well'],
      ends: [],
    });
    await dictation.stop();
    await jest.runAllTimersAsync();
    await dictation.stop();
    expect(heard.ends).toEqual(['well']);
    expect(dictation.isListening()).toBe(false);
  });

  test('does not listen without permission', async () => {
    const dictation = open(where, { choice: 'willRefuse' });
    expect((await listen(dictation)).ends).toEqual(['permissionRefused']);
    expect(dictation.isListening()).toBe(false);
  });

  test('does not listen when stopped while it asks for permission', async () => {
    const dictation = open(where);
    const [heard] = await Promise.all([listen(dictation), dictation.stop()]);
    expect(heard.ends).toEqual(['well']);
    expect(dictation.isListening()).toBe(false);
  });

  test('ends one listening when the next starts', async () => {
    const dictation = open(where);
    const earlier = await listen(dictation);
    const later = await listen(dictation);
    dictation.speak();
    expect(earlier).toEqual({ texts: [], ends: ['well'] });
    expect(later).toEqual({
      texts: ['All', 'All is', 'All is well'],
      ends: [],
    });
  });
});

describe.each(PHONES)('the recogniser of %s', phone => {
  test('delivers its last correction before it ends by itself', async () => {
    const dictation = open(phone);
    const heard = await listen(dictation);
    dictation.speak();
    recogniser.finish();
    await settle();
    expect([heard.texts.at(-1), heard.ends]).toEqual([
      'All is well.',
      ['well'],
    ]);
    expect(dictation.isListening()).toBe(false);
  });

  test('reports silence, unless the reader stopped it', async () => {
    const dictation = open(phone);
    const waited = await listen(dictation);
    recogniser.finish();
    const stopped = await listen(dictation);
    await dictation.stop();
    await settle();
    expect([waited.ends, stopped.ends]).toEqual([['nothingHeard'], ['well']]);
  });

  test.each([
    [['en-GB', 'es-MX'], ['es-ES', 'es-MX'], 'es-MX'],
    [['es-419'], ['es-US'], 'es-US'],
  ])(
    'set to %j and holding %j listens in %s',
    async (languages, installed, locale) => {
      const heard = await listen(open(phone, { languages, installed }), 'es');
      expect([recogniser.locale, heard.ends]).toEqual([locale, []]);
    },
  );

  test('says when the language is not on the phone', async () => {
    expect((await listen(open(phone), 'pt')).ends).toEqual([
      'languageNotOnDevice',
    ]);
  });

  test('is released even if it never answers a stop', async () => {
    const dictation = open(phone);
    const heard = await listen(dictation);
    recogniser.stuck = true;
    await dictation.stop();
    await jest.runAllTimersAsync();
    expect([heard.ends, dictation.isListening()]).toEqual([['well'], false]);
  });

  test('reports any other error as a failure', async () => {
    const heard = await listen(open(phone));
    recogniser.fail(undefined);
    expect(heard.ends).toEqual(['failed']);
  });
});

test('an Android with no recogniser of its own cannot dictate', async () => {
  const dictation = open('android');
  recogniser.exists = false;
  expect((await listen(dictation)).ends).toEqual(['unsupported']);
});
