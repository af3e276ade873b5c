import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and Node 20's misreads the curly quotes, dashes and € of Windows-1252.
Object.assign(globalThis, { TextDecoder });
