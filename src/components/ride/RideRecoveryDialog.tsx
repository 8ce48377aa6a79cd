import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { AppDialog } from '@/components/common/ConfirmDialog';
import { Figure, FigureRow } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { useRideCommands } from '@/hooks/useRideCommands';
import { useServices } from '@/hooks/useServices';
import { formatStopwatch } from '@/lib/format/duration';

export function RideRecoveryDialog(): ReactElement {
  const { rideRecorder } = useServices();
  const { distanceM, movingTimeS } = useRecorder((state) => state.totals);
  const formatter = useFormatter();
  const { stop } = useRideCommands();
  const continueRide = useAction(() => rideRecorder.continueRide(), {
    failureMessage: 'The ride could not resume. Check location and free storage, or finish it.',
  });

  return (
    <AppDialog
      isVisible
      title="Your ride is safe"
      message="Waywiser closed during a ride. Carry on recording, or finish it here."
    >
      <View style={styles.figures}>
        <FigureRow>
          <Figure label="Distance" size="medium" value={formatter.formatDistance(distanceM)} />
          <Figure label="Moving time" size="medium" value={formatStopwatch(movingTimeS)} />
        </FigureRow>
      </View>
      <Row style={styles.buttons}>
        <Button
          label="Resume"
          icon="play"
          size="large"
          style={styles.button}
          onPress={() => continueRide.run()}
        />
        <Button
          label="Finish"
          variant="outlined"
          size="large"
          style={styles.button}
          onPress={() => stop.run()}
        />
      </Row>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  figures: { marginBottom: spacing.md },
  buttons: { flexWrap: 'wrap', gap: spacing.sm },
  // Side by side only in the wide dialog of a rotated phone.
  button: { flexGrow: 1, flexBasis: 180 },
});
