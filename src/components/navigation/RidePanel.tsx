import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoldButton } from '@/components/common/HoldButton';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useRecorder } from '@/hooks/useRecorder';
import { useRideCommands } from '@/hooks/useRideCommands';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { LiveStrip } from './LiveStrip';
import { RouteProgressBar, RouteRemainder } from './RouteProgress';

interface RidePanelProps {
  navigator: RouteNavigator;
  isCompact: boolean;
}

export function RidePanel({ navigator, isCompact }: RidePanelProps): ReactElement {
  const colors = useColors();
  const { togglePause, stop } = useRideCommands();
  const isPaused = useRecorder((state) => state.rideState === 'paused');

  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <LiveStrip />
      <RouteProgressBar navigator={navigator} />
      <Row style={styles.actions}>
        <RouteRemainder navigator={navigator} />
        <IconButton
          size="large"
          variant={isPaused ? 'primary' : 'outlined'}
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => togglePause.run()}
        />
        <HoldButton label="Hold to end" onHold={() => stop.run()} style={styles.endButton} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  compactPanel: { padding: spacing.md, paddingTop: spacing.xs, gap: spacing.sm },
  actions: { gap: spacing.sm },
  endButton: { width: 120 },
});
