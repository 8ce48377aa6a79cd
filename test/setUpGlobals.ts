import { TextDecoder } from 'node:util';
import fc from 'fast-check';

// A property test gives the same result on every run.
fc.configureGlobal({ seed: 1 });

// The replacement decoder builds on the global one, which must be Node's own under Jest.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  writable: true,
  configurable: true,
});
jest.requireActual('@/adapters/installTextDecoder');

// Without insets, which a phone supplies, the provider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
