import { Platform } from 'react-native';
import type { DictationFailure } from '../../types/device';
import type { Language } from '../../types/model';

const COMMON_LOCALES: Record<Language, string[]> = {
  es: ['es-ES', 'es-MX', 'es-US'],
  en: ['en-US', 'en-GB'],
  pt: ['pt-BR', 'pt-PT'],
};

/** A phone holds speech models by region: the reader's own regions come first. */
export function localesFor(
  language: Language,
  deviceLanguages: readonly string[],
) {
  const own = deviceLanguages.filter(tag => tag.startsWith(`${language}-`));
  return [...new Set([...own, ...COMMON_LOCALES[language]])];
}

type Failures = Record<string, DictationFailure>;

// The numbers are SpeechRecognizer's ERROR_ constants. The word is the patch's.
const ANDROID_FAILURES: Failures = {
  6: 'nothingHeard',
  7: 'nothingHeard',
  9: 'permissionRefused',
  12: 'languageNotOnDevice',
  13: 'languageNotOnDevice',
  not_on_device: 'unsupported',
};

// The numbers are those of SFSpeechRecognitionTask's error. The word is the patch's.
const IOS_FAILURES: Failures = {
  102: 'languageNotOnDevice',
  201: 'languageNotOnDevice',
  1110: 'nothingHeard',
  1700: 'permissionRefused',
  not_on_device: 'languageNotOnDevice',
};

/** On both phones the library's message is "code/description". */
export function failureOf(error?: { message?: string }): DictationFailure {
  const failures = Platform.OS === 'ios' ? IOS_FAILURES : ANDROID_FAILURES;
  return failures[error?.message?.split('/')[0] ?? ''] ?? 'failed';
}
