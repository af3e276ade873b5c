// @react-native-voice/voice as patched, with each phone's order of events.
import { Platform } from './reactNative';

const onIos = () => Platform.OS === 'ios';
// The library subscribes the handlers that it has at the first start, until it is destroyed.
let handlers;
let transcript = '';

const emit = (name, event?) => handlers?.[name]?.(event);

export const recogniser = {
  reset(installed) {
    handlers = undefined;
    Object.assign(recogniser, {
      installed,
      exists: true,
      locale: undefined,
      stuck: false,
    });
  },
  hear(words) {
    transcript = `${transcript} ${words}`.trim();
    if (onIos()) {
      emit('onSpeechResults', { value: [transcript] });
    }
    emit('onSpeechPartialResults', { value: [transcript] });
    if (!onIos()) {
      emit('onSpeechPartialResults', { value: [''] });
    }
  },
  /** The last result corrects the ones before it: here, by a full stop. */
  finish() {
    if (!onIos()) {
      emit('onSpeechEnd');
    }
    if (!transcript) {
      return recogniser.fail(
        onIos() ? '1110/No speech detected' : '7/No match',
      );
    }
    emit('onSpeechResults', { value: [`${transcript}.`] });
    if (onIos()) {
      emit('onSpeechEnd');
    }
  },
  fail: message => emit('onSpeechError', { error: { message } }),
};

const Voice = {
  async start(locale) {
    handlers ??= { ...Voice };
    transcript = '';
    if (onIos() && recogniser.locale) {
      recogniser.fail('Speech recognition already started!');
      return new Promise(() => {});
    }
    if (!recogniser.exists) {
      throw new Error('not_on_device');
    }
    if (recogniser.installed.includes(locale)) {
      recogniser.locale = locale;
    } else {
      Promise.resolve().then(() =>
        recogniser.fail(onIos() ? 'not_on_device' : "13/Didn't understand"),
      );
    }
  },
  async stop() {
    if (!recogniser.stuck) {
      Promise.resolve().then(recogniser.finish);
    }
  },
  async destroy() {
    recogniser.fail(onIos() ? '301/Cancelled' : '5/Client side error');
    recogniser.locale = handlers = undefined;
  },
};

export default Voice;
