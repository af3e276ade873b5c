// What a phone's JavaScript has and lacks, from the sources of Hermes and React Native.
// Go over these lists when upgrading React Native.

const words = (text: string) => new Set(text.trim().split(/\s+/));

/** Any other global counts as missing. */
export const GLOBALS = new Set([
  // Hermes
  ...words(`
    AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
    DataView Date Error EvalError Float32Array Float64Array Function
    HermesInternal Infinity Int16Array Int32Array Int8Array Intl JSON Map Math
    NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set
    String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array
    Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments
    atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape
    eval globalThis isFinite isNaN parseFloat parseInt undefined unescape`),
  // React Native
  ...words(`
    AbortController AbortSignal Blob CustomEvent DOMRect Element ErrorUtils Event
    EventTarget File FileReader FormData HTMLElement Headers Node Request Response
    URL URLSearchParams WebSocket XMLHttpRequest alert cancelAnimationFrame
    cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch
    global navigator performance process queueMicrotask requestAnimationFrame
    requestIdleCallback self setImmediate setInterval setTimeout window`),
  // Metro's prelude and module system, and the polyfill that index.js loads
  ...words('__d __r nativePerformanceNow crypto'),
]);

/** Missing from globals that exist. */
export const MISSING_MEMBERS = words(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync
  Error.isError Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale
  Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf JSON.rawJSON
  Map.groupBy Math.sumPrecise Object.groupBy RegExp.escape URL.canParse URL.parse
  Uint8Array.fromBase64 Uint8Array.fromHex crypto.randomUUID crypto.subtle
  process.nextTick`);

/** Missing whatever they are called on. */
export const MISSING_METHODS = words(`
  getOrInsert getOrInsertComputed setFromBase64 throwIfAborted toBase64 toHex
  toSorted transferToFixedLength`);
