import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type {
  Dictation,
  DictationFailure,
  DictationListener,
  Permissions,
} from '../../types/device';
import { createQueue } from '../../utils/queue';
import { failureOf, localesFor } from './speech';

const LAST_WORDS_TIMEOUT_MS = 2000;

interface Listening {
  listener: DictationListener;
  /** Those still to try. */
  locales: string[];
  stage: 'starting' | 'listening' | 'stopping';
  heard: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/** The library is patched (see patches/) so that no audio leaves the phone. */
export function createPhoneDictation(
  permissions: Permissions,
  deviceLanguages: readonly string[],
): Dictation {
  const inTurn = createQueue();
  let current: Listening | undefined;

  /** Until its recogniser has started, events are late ones of the listening before. */
  const started = () => (current?.stage === 'starting' ? undefined : current);

  function end(listening: Listening | undefined, failure?: DictationFailure) {
    if (listening && listening === current) {
      current = undefined;
      clearTimeout(listening.timer);
      inTurn(() => Voice.destroy());
      listening.listener.onEnd(failure);
    }
  }

  function tryNextLocale(listening: Listening) {
    listening.stage = 'starting';
    return inTurn(async () => {
      await Voice.destroy();
      if (listening === current) {
        listening.stage = 'listening';
        await Voice.start(listening.locales.shift());
      }
    }).catch((error: Error) => end(listening, failureOf(error)));
  }

  function hear({ value }: SpeechResultsEvent) {
    const listening = started();
    // An empty result can follow real ones, and must not wipe them.
    if (listening && value?.[0]) {
      listening.heard = true;
      listening.listener.onTranscript(value[0]);
    }
  }

  function fail({ error }: SpeechErrorEvent) {
    const listening = started();
    const failure = failureOf(error);
    if (listening?.stage !== 'listening') {
      end(listening);
    } else if (failure === 'languageNotOnDevice' && listening.locales[0]) {
      tryNextLocale(listening);
    } else {
      const isSilenceAfterWords = failure === 'nothingHeard' && listening.heard;
      end(listening, isSilenceAfterWords ? undefined : failure);
    }
  }

  Voice.onSpeechError = fail;
  if (Platform.OS === 'ios') {
    Voice.onSpeechResults = hear;
    Voice.onSpeechEnd = () => end(started());
  } else {
    // Android's "end" only means silence: the last result comes after it.
    Voice.onSpeechPartialResults = hear;
    Voice.onSpeechResults = results => {
      hear(results);
      end(started());
    };
  }

  return {
    async start(language, listener) {
      end(current);
      const locales = localesFor(language, deviceLanguages);
      const listening: Listening = {
        listener,
        locales,
        stage: 'starting',
        heard: false,
      };
      current = listening;
      await permissions.request('dictation').then(
        granted =>
          granted
            ? tryNextLocale(listening)
            : end(listening, 'permissionRefused'),
        () => end(listening, 'failed'),
      );
    },
    async stop() {
      const listening = current;
      if (listening?.stage !== 'listening') {
        return end(listening);
      }
      listening.stage = 'stopping';
      listening.timer = setTimeout(() => end(listening), LAST_WORDS_TIMEOUT_MS);
      await inTurn(() => Voice.stop()).catch(() => end(listening));
    },
  };
}
