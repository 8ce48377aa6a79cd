import { randomUUID } from 'node:crypto';
import type { DeviceAdapters, SqlDriver } from '@/adapters/types';
import type { Locale } from '@/lib/format/locale';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { openInMemorySqlDriver } from './inMemorySqlDriver';

/** What the fake phone currently does, for tests to assert on. */
interface DeviceState {
  /** Null at the rider's own brightness. */
  dimLevel: number | null;
  isKeptAwake: boolean;
  spokenTexts: string[];
}

export interface FakeAdapters extends DeviceAdapters {
  location: FakeLocation;
  files: FakeFiles;
  deviceState: DeviceState;
}

const IRISH_LOCALE: Locale = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  currencyCode: 'EUR',
  uses24HourClock: true,
};

/** The database and settings persist in the result: new services on it simulate a restart. */
export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  const deviceState: DeviceState = { dimLevel: null, isKeptAwake: false, spokenTexts: [] };
  let sqlDriver: Promise<SqlDriver> | undefined;
  let settingsText: string | null = null;

  return {
    deviceState,
    location: createFakeLocation(),
    files: createFakeFiles(),
    openSqlDriver: () => (sqlDriver ??= openInMemorySqlDriver()),
    settingsStorage: {
      read: async () => settingsText,
      async write(text) {
        settingsText = text;
      },
    },
    brightness: {
      async dim(level) {
        deviceState.dimLevel = level;
      },
      async restore() {
        deviceState.dimLevel = null;
      },
    },
    keepAwake: {
      async activate() {
        deviceState.isKeptAwake = true;
      },
      async deactivate() {
        deviceState.isKeptAwake = false;
      },
    },
    speech: {
      async speak(text) {
        deviceState.spokenTexts.push(text);
      },
      stop: async () => undefined,
    },
    haptics: { playImpact: () => undefined, playSuccess: () => undefined },
    getLocale: () => IRISH_LOCALE,
    getNowMs: () => Date.now(),
    createId: randomUUID,
    ...overrides,
  };
}
