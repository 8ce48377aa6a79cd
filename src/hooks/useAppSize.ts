import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '@/lib/geo/projection';

/** Every phone is shorter than this when rotated, and taller when upright; in points. */
const SHORT_APP_HEIGHT = 500;

export const AppSizeContext = createContext<Size | null>(null);

/** Returns the measured size of the app's root view; until its first layout, that of the window. */
export function useAppSize(): Size {
  const windowSize = useWindowDimensions();
  return use(AppSizeContext) ?? windowSize;
}

export function useIsLandscape(): boolean {
  const { width, height } = useAppSize();
  return width > height;
}

export function useIsRotatedPhone(): boolean {
  return useAppSize().height < SHORT_APP_HEIGHT;
}
