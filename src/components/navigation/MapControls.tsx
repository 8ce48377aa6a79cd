import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { spacing, touchTargets } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { RecenterChip } from './RecenterChip';

/** The mute button and both zoom buttons. In less room, such as under a notice, zoom is by pinch. */
const MIN_HEIGHT_FOR_ZOOM = 3 * touchTargets.riding + 2 * spacing.sm;
const ROUND_BUTTON = { size: 'large', variant: 'outlined' } as const;

interface MapControlsProps {
  navigator: RouteNavigator;
  onZoom(levelCount: number): void;
  /** Shown beside the Back button. */
  children: ReactNode;
}

/** The controls that float over the map. Touches between them reach the map. */
export function MapControls({ navigator, onZoom, children }: MapControlsProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const isVoiceMuted = useSetting('isVoiceMuted');
  const updateSettings = useUpdateSettings();

  return (
    <View style={styles.controls} onLayout={onLayout}>
      <View style={styles.mainColumn}>
        <View style={styles.topRow}>
          <IconButton {...ROUND_BUTTON} icon="chevron-left" label="Back" onPress={goBack} />
          {children}
        </View>
        <View style={styles.bottomRow}>
          <View style={styles.spacer} />
          <RecenterChip navigator={navigator} />
        </View>
      </View>
      <View style={styles.buttonColumn}>
        <IconButton
          {...ROUND_BUTTON}
          icon={isVoiceMuted ? 'volume-off' : 'volume-high'}
          label={isVoiceMuted ? 'Unmute voice' : 'Mute voice'}
          onPress={() => updateSettings({ isVoiceMuted: !isVoiceMuted })}
        />
        {(size === null || size.height >= MIN_HEIGHT_FOR_ZOOM) && (
          <View style={styles.zoomButtons}>
            <IconButton {...ROUND_BUTTON} icon="plus" label="Zoom in" onPress={() => onZoom(1)} />
            <IconButton
              {...ROUND_BUTTON}
              icon="minus"
              label="Zoom out"
              onPress={() => onZoom(-1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  mainColumn: { flex: 1, pointerEvents: 'box-none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // As wide as the button column, which centres the chip on the map where there is room.
  spacer: { width: touchTargets.riding + spacing.sm, flexShrink: 1, pointerEvents: 'none' },
  buttonColumn: { gap: spacing.sm, pointerEvents: 'box-none' },
  zoomButtons: { flex: 1, justifyContent: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
