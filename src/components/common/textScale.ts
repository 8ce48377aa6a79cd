import { createContext, use } from 'react';
import type { TextVariant } from '@/constants/theme';

/** Limits on how far text follows the phone's text size, as multiples of its default size. */
export const textScaleLimits = {
  /** Layouts are checked up to twice the default size. */
  default: 2,
  /** Beside a thumbnail or a figure, larger text would leave a few letters a line. */
  narrowColumn: 1.4,
  /** While riding nothing can be scrolled, and larger text would hide the figures or the map. */
  riding: 1.2,
};

/** Larger styles grow less, so that they keep their order of size and a long word fits a line. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  rowTitle: 1.8,
  heading: 1.7,
  screenTitle: 1.4,
  smallFigure: 1.3,
  mediumFigure: 1.3,
  largeFigure: 1,
  liveFigure: 1,
  turnFigure: 1,
};

/** Limits the scale of all text inside it to `value`, one of `textScaleLimits`. */
export const TextScaleLimit = createContext(textScaleLimits.default);

/** Returns the `maxFontSizeMultiplier` of `variant`; `maxScale` replaces the variant's own limit. */
export function useMaxTextScale(variant: TextVariant, maxScale?: number | null): number {
  return Math.min(use(TextScaleLimit), maxScale ?? MAX_SCALES[variant] ?? Infinity);
}
