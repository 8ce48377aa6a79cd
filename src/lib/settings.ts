import { z } from 'zod';

/** Limits of the auto-pause threshold: below 0.5 m/s GPS noise counts as movement. */
export const MIN_AUTO_PAUSE_SPEED_MPS = 0.5;
export const MAX_AUTO_PAUSE_SPEED_MPS = 5;

const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  units: z.enum(['metric', 'imperial']),
  volumeUnit: z.enum(['litre', 'usGallon', 'ukGallon']),
  consumptionUnit: z.enum(['litresPer100Km', 'kmPerLitre', 'usMpg', 'ukMpg']),
  autoPause: z.boolean(),
  autoPauseSpeedMps: z.number().min(MIN_AUTO_PAUSE_SPEED_MPS).max(MAX_AUTO_PAUSE_SPEED_MPS),
  dimming: z.boolean(),
  isVoiceMuted: z.boolean(),
  showsMapTiles: z.boolean(),
  lastVehicleId: z.string().nullable(),
  lastExportAtMs: z.number().nullable(),
  exportReminderDismissedAtMs: z.number().nullable(),
  /** Google's map stays blank offline until it has loaded once on this install. */
  hasNativeMapLoaded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitSettings = Pick<Settings, 'units' | 'volumeUnit' | 'consumptionUnit'>;

const METRIC_UNITS: UnitSettings = {
  units: 'metric',
  volumeUnit: 'litre',
  consumptionUnit: 'litresPer100Km',
};
const KM_PER_LITRE_UNITS: UnitSettings = { ...METRIC_UNITS, consumptionUnit: 'kmPerLitre' };

const UNITS_BY_REGION: Record<string, UnitSettings> = {
  US: { units: 'imperial', volumeUnit: 'usGallon', consumptionUnit: 'usMpg' },
  GB: { units: 'imperial', volumeUnit: 'litre', consumptionUnit: 'ukMpg' },
  BR: KM_PER_LITRE_UNITS,
  DK: KM_PER_LITRE_UNITS,
  ID: KM_PER_LITRE_UNITS,
  IN: KM_PER_LITRE_UNITS,
  JP: KM_PER_LITRE_UNITS,
  KR: KM_PER_LITRE_UNITS,
  MX: KM_PER_LITRE_UNITS,
  PH: KM_PER_LITRE_UNITS,
  TH: KM_PER_LITRE_UNITS,
};

export function getDefaultSettings(regionCode: string | null): Settings {
  return {
    theme: 'system',
    ...(UNITS_BY_REGION[regionCode ?? ''] ?? METRIC_UNITS),
    autoPause: true,
    autoPauseSpeedMps: 1,
    dimming: true,
    isVoiceMuted: false,
    showsMapTiles: true,
    lastVehicleId: null,
    lastExportAtMs: null,
    exportReminderDismissedAtMs: null,
    hasNativeMapLoaded: false,
  };
}

/** Reads stored settings field by field, so that one invalid value does not reset the others. */
export function parseSettings(storedValue: unknown, defaults: Settings): Settings {
  const storedFields = z.record(z.string(), z.unknown()).catch({}).parse(storedValue);
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([key, schema]) => schema.safeParse(storedFields[key]).success)
    .map(([key]) => [key, storedFields[key]]);
  return { ...defaults, ...Object.fromEntries(validFields) };
}
