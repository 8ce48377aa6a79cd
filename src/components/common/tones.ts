import type { ColorRole } from '@/constants/theme';

/** The colour pairs that express a status. */
export const TONES = {
  neutral: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  positive: { content: 'primary', background: 'primaryContainer' },
  warning: { content: 'warning', background: 'warningContainer' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
