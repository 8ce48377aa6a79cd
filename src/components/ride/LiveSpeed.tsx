import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { createFigureStyle, figureSizes, LINE_HEIGHT_RATIO } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useIsRideActive, useRecorder } from '@/hooks/useRecorder';
import type { Size } from '@/lib/geo/projection';

/** Width of three digits as a multiple of the font size. */
const THREE_DIGIT_WIDTH_RATIO = 1.6;
/** Digits leave the descender space empty, so the unit moves up into it. */
const DESCENDER_RATIO = 0.1;
const UNIT_LABEL_HEIGHT = 20;
const MIN_HEIGHT = figureSizes.live * LINE_HEIGHT_RATIO + UNIT_LABEL_HEIGHT;

function fitFontSize({ width, height }: Size): number {
  const fittingSize = Math.min(
    width / THREE_DIGIT_WIDTH_RATIO,
    (height - UNIT_LABEL_HEIGHT) / LINE_HEIGHT_RATIO,
  );
  return Math.max(figureSizes.live, Math.min(figureSizes.speed, Math.floor(fittingSize)));
}

/** The current speed, as large as the room that the rest of the screen leaves. */
export function LiveSpeed(): ReactElement {
  const formatter = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const isRideActive = useIsRideActive();
  const hasSpeed = useRecorder(({ signal }) => isRideActive && signal === 'available');
  const speedText = useRecorder(({ speedMps }) =>
    isRideActive && !hasSpeed ? '--' : formatter.formatSpeed(speedMps).value,
  );
  const fontSize = size ? fitFontSize(size) : figureSizes.live;
  const unit = formatter.units.speed.symbol;

  return (
    <View
      accessible
      aria-label={`Speed: ${speedText} ${unit}`}
      onLayout={onLayout}
      style={styles.area}
    >
      {/* Positioned absolutely, so that the digits do not change the size they are fitted to. */}
      <View style={styles.content}>
        <AppText
          variant="liveFigure"
          testID="liveFigure"
          color={hasSpeed ? 'onSurface' : 'onSurfaceVariant'}
          style={[createFigureStyle(fontSize), { marginBottom: -fontSize * DESCENDER_RATIO }]}
        >
          {speedText}
        </AppText>
        <AppText variant="largeLabel" maxFontSizeMultiplier={1}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
