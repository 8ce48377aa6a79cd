import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/geo/projection';

/** Measures the view that is given `onLayout`. The size is null until its first layout. */
export function useLayoutSize(): { size: Size | null; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports no size; keeping the last one keeps its content mounted.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return { size, onLayout };
}
