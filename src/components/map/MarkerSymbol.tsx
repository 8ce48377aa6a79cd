import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '@/adapters/mapTypes';
import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export const MARKER_SIZE = 16;

/** A ring marks the start of a line, and a disc its end. */
export function MarkerSymbol({ kind }: Pick<MapMarker, 'kind'>): ReactElement {
  const { surface, onSurface } = useColors();
  const style =
    kind === 'start'
      ? { backgroundColor: surface, borderColor: onSurface, borderWidth: 3 }
      : { backgroundColor: onSurface, borderColor: surface, borderWidth: 2 };
  return <View style={[styles.symbol, style]} />;
}

const styles = StyleSheet.create({
  symbol: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill },
});
