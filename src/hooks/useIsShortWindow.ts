import { useWindowDimensions } from 'react-native';

/** Every phone is shorter than this when rotated, and taller when upright; in points. */
const SHORT_WINDOW_HEIGHT = 500;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
