import { TextDecoder } from 'node:util';

// The replacement decoder builds on the global one, which must be Node's own under Jest.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  writable: true,
  configurable: true,
});
jest.requireActual('@/adapters/installTextDecoder');
