import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { type Camera, getMetresPerPoint } from '@/lib/geo/projection';
import { getScaleBar } from '@/lib/map/scaleBar';

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const formatter = useFormatter();
  const { count, symbol, width } = getScaleBar(getMetresPerPoint(camera), formatter.units);
  return (
    <View aria-hidden style={styles.container}>
      <AppText variant="caption">{`${formatter.formatNumber(count)} ${symbol}`}</AppText>
      <View style={[styles.bar, { width, borderColor: useColors().onSurfaceVariant }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
