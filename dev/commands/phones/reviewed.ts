/** React Native itself, which knows its engine. */
export const TRUSTED =
  /^node_modules\/(react|react-native|@react-native|scheduler)\//;

const NEWER_BYTE_METHODS = [
  'Uint8Array.fromBase64',
  'Uint8Array.fromHex',
  'toBase64',
  'toHex',
];

/** What each library names but never reaches on a phone. Read its code before adding to this. */
export const REVIEWED: Record<string, string[]> = {
  // These test for the feature first.
  '@exodus/bytes': [
    ...NEWER_BYTE_METHODS,
    'SharedArrayBuffer',
    'TextDecoder',
    'TransformStream',
  ],
  '@noble/hashes': NEWER_BYTE_METHODS,
  '@react-navigation/stack': [
    'addEventListener',
    'document',
    'removeEventListener',
  ],
  axios: ['ReadableStream', 'WorkerGlobalScope', 'document', 'location'],
  buffer: ['SharedArrayBuffer'],
  'crc-32': ['define'],
  lodash: ['define'],
  moment: ['define'],
  papaparse: ['FileReaderSync', 'define'],
  'react-hook-form': ['FileList', 'HTMLFormElement', 'crypto.randomUUID'],
  'react-native-gesture-handler': ['document'],
  'react-native-get-random-values': ['RN$Bridgeless', 'expo'],
  uuid: ['crypto.randomUUID'],
  'whatwg-fetch': ['define'],
  xdate: ['define'],

  // These define the global themselves, or name it in their code for browsers and Jest.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  qrcode: ['document'],
  'react-native-reanimated': [
    'AbsoluteOrientationSensor',
    'Accelerometer',
    'GravitySensor',
    'Gyroscope',
    'Magnetometer',
    'UpdatePropsManager',
    'jest',
    'location',
    'requestAnimationFrameFinalizer',
  ],
  'react-native-worklets': [
    'evalBytecode',
    'evalWithSourceMap',
    'evalWithSourceUrl',
  ],

  // index.js loads a polyfill for it, which knows fewer encodings than a browser.
  'ensure-string': ['TextDecoder'],

  // The global object inherits it.
  'css-tree': ['hasOwnProperty'],

  // Safe only while the app keeps off the parts in OFF_LIMITS.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
};

/** How the app's own source would reach a part of a library that throws on a phone. */
export const OFF_LIMITS: Record<string, RegExp> = {
  'Intl.ListFormat': /\{\{\w+, *list[(}]/,
  'Intl.RelativeTimeFormat': /\{\{\w+, *relativetime[(}]/,
};
