import { parseSettings, type Settings } from '@/lib/settings';

/** The rider's preferences. The other settings describe one install, and stay out of backups. */
const PORTABLE_KEYS = [
  'theme',
  'units',
  'volumeUnit',
  'consumptionUnit',
  'autoPause',
  'autoPauseSpeedMps',
  'dimming',
  'isVoiceMuted',
  'showsMapTiles',
  'lastVehicleId',
] as const satisfies (keyof Settings)[];

export function getPortableSettings(settings: Settings): Partial<Settings> {
  return Object.fromEntries(PORTABLE_KEYS.map((key) => [key, settings[key]]));
}

/** Reads a backup's `settings`; a missing or invalid field keeps its value in `currentSettings`. */
export function parseBackupSettings(value: unknown, currentSettings: Settings): Partial<Settings> {
  return getPortableSettings(parseSettings(value, currentSettings));
}
