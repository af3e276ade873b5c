import type {
  Dictation,
  DictationFailure,
  Permissions,
} from '../../src/types/device';
import type { Language } from '../../src/types/model';

export interface DictationScript {
  /** What is heard. By default a sentence in the asked language, or nothing before a failure. */
  say?: string;
  /** Ends the listening with this failure after the last word. */
  fail?: DictationFailure;
  /** Ends after the last word, as a phone does at a long pause. By default it listens until stopped. */
  endsByItself?: boolean;
  millisecondsPerWord?: number;
}

export interface ScriptedDictation extends Dictation {
  /** Holds for every listening from now on. */
  setScript(script: DictationScript): void;
  isListening(): boolean;
}

// From Cervantes, Dickinson and Pessoa.
export const SPOKEN_SENTENCES: Record<Language, string> = {
  es: 'El que lee mucho y anda mucho, ve mucho y sabe mucho',
  en: 'There is no frigate like a book to take us lands away',
  pt: 'Tudo vale a pena se a alma não é pequena',
};

export function createScriptedDictation(
  permissions?: Permissions,
): ScriptedDictation {
  let script: DictationScript = {};
  let end: ((failure?: DictationFailure) => void) | undefined;

  return {
    async start(language, listener) {
      end?.();
      const { say, fail, endsByItself, millisecondsPerWord = 150 } = script;
      const sentence = say ?? (fail ? '' : SPOKEN_SENTENCES[language]);
      const words = sentence.match(/\s*\S+/g) ?? [];
      let spoken = 0;

      const timer = setInterval(() => {
        if (spoken < words.length) {
          listener.onTranscript(words.slice(0, ++spoken).join(''));
        } else if (fail || endsByItself) {
          end?.(fail);
        } else {
          clearInterval(timer);
        }
      }, millisecondsPerWord);
      end = failure => {
        end = undefined;
        clearInterval(timer);
        listener.onEnd(failure);
      };

      if (permissions && !(await permissions.request('dictation'))) {
        end?.('permissionRefused');
      }
    },
    stop: async () => end?.(),
    setScript(next) {
      script = next;
    },
    isListening: () => end !== undefined,
  };
}
