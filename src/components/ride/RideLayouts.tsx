import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/common/Row';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { useAppSize } from '@/hooks/useAppSize';
import { useIsRideActive } from '@/hooks/useRecorder';
import { useRecordingProblem } from '@/hooks/useRecordingProblem';
import type { RideReadiness } from '@/hooks/useRideReadiness';
import { LiveFigures } from './LiveFigures';
import { LiveSpeed } from './LiveSpeed';
import { RecordingNotices } from './RecordingNotices';
import { RideControls } from './RideControls';
import { RideHeader } from './RideHeader';
import { RideVehicleLine } from './RideVehicleLine';
import { StartPrompt } from './StartPrompt';
import { VehicleSwitcher } from './VehicleSwitcher';

/** Below these app sizes, in points, average and maximum give way to the speed. */
const MIN_PORTRAIT_HEIGHT_FOR_ALL_FIGURES = 760;
const MIN_LANDSCAPE_WIDTH_FOR_ALL_FIGURES = 820;

interface RideStatusProps extends RideReadiness {
  /** False where the line would take the room of a notice, or is in the header. */
  showsVehicleLine: boolean;
}

/** The vehicle and its speed, or what keeps the rider from starting. */
function RideStatus({ vehicle, blocker, showsVehicleLine }: RideStatusProps): ReactElement {
  const isRideActive = useIsRideActive();
  return (
    <>
      {vehicle && !isRideActive && <VehicleSwitcher vehicle={vehicle} />}
      {vehicle && isRideActive && showsVehicleLine && <RideVehicleLine vehicle={vehicle} />}
      <RecordingNotices />
      {blocker && !isRideActive ? (
        <View style={styles.prompt}>
          <StartPrompt blocker={blocker} />
        </View>
      ) : (
        <LiveSpeed />
      )}
    </>
  );
}

export function PortraitRideLayout(readiness: RideReadiness): ReactElement {
  const isRideActive = useIsRideActive();
  const hasProblem = useRecordingProblem() !== null;
  const isTall = useAppSize().height >= MIN_PORTRAIT_HEIGHT_FOR_ALL_FIGURES;
  const showsFigures = isRideActive || isTall || !readiness.blocker;
  return (
    <>
      <RideHeader />
      <ScreenContent>
        <RideStatus {...readiness} showsVehicleLine={isTall || !hasProblem} />
        {showsFigures && <LiveFigures layout={isRideActive && isTall ? 'grid' : 'row'} />}
      </ScreenContent>
      <ScreenFooter>
        <RideControls {...readiness} />
      </ScreenFooter>
    </>
  );
}

export function LandscapeRideLayout(readiness: RideReadiness): ReactElement {
  const { vehicle, blocker } = readiness;
  const isRideActive = useIsRideActive();
  const isWide = useAppSize().width >= MIN_LANDSCAPE_WIDTH_FOR_ALL_FIGURES;
  const showsGrid = isRideActive && isWide;
  const showsVehicleInHeader = vehicle && isRideActive && isWide;
  const hasProblem = useRecordingProblem() !== null;
  return (
    <Row style={styles.landscape}>
      <Fill>
        <RideHeader>
          {showsVehicleInHeader && (
            <Fill>
              <RideVehicleLine vehicle={vehicle} />
            </Fill>
          )}
        </RideHeader>
        <Row style={styles.columns}>
          <Fill>
            <ScrollView contentContainerStyle={styles.statusColumn}>
              <RideStatus {...readiness} showsVehicleLine={!isWide && !hasProblem} />
            </ScrollView>
          </Fill>
          {(isRideActive || !blocker) && (
            <View style={showsGrid ? styles.wideColumn : styles.column}>
              <LiveFigures layout={showsGrid ? 'grid' : 'column'} style={styles.figures} />
            </View>
          )}
        </Row>
      </Fill>
      {/* Three riding controls need the screen's full height. */}
      <View style={[styles.column, styles.controls]}>
        <RideControls {...readiness} isStacked />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  landscape: { flex: 1, alignItems: 'stretch', gap: 0, paddingBottom: spacing.sm },
  columns: { flex: 1, alignItems: 'stretch', paddingHorizontal: spacing.lg },
  controls: { marginTop: spacing.sm, marginRight: spacing.lg },
  statusColumn: { flexGrow: 1, gap: spacing.sm },
  column: { width: 180, gap: spacing.sm },
  wideColumn: { width: 330 },
  figures: { flex: 1, justifyContent: 'space-evenly' },
});
