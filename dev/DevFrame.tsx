import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colorSchemes, radii } from '@/constants/theme';
import type { DevControls } from './devControls';
import { DevPanel } from './DevPanel';
import { DimOverlay } from './standIns/overlayBrightness';

const PHONE_SIZE = { width: 390, height: 844 };
/** Smaller browser windows are filled, so that resizing one previews other phones and tablets. */
const MIN_FRAMED_WINDOW = { width: 900, height: 560 };

/** Shows the app at phone size in a wide browser window, with the simulation panel beside it. */
export function DevFrame({
  controls,
  children,
}: {
  controls: DevControls;
  children: ReactNode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const isFramed =
    Platform.OS === 'web' && width >= MIN_FRAMED_WINDOW.width && height >= MIN_FRAMED_WINDOW.height;
  return (
    <View style={[styles.fill, isFramed && styles.desk]}>
      <View style={isFramed ? styles.phone : styles.fill}>
        {children}
        <DimOverlay />
      </View>
      <DevPanel controls={controls} isInitiallyOpen={isFramed} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colorSchemes.light.outline,
  },
  phone: { ...PHONE_SIZE, maxHeight: '96%', borderRadius: radii.panel, overflow: 'hidden' },
});
