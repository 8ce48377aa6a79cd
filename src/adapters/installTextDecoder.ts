// Expo installs its UTF-8-only decoder when it is first imported, so that has to happen first.
import 'expo';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Files from spreadsheets are often UTF-16 or Windows-1252.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  writable: true,
  configurable: true,
});
