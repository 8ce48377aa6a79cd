import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TitleHeader } from '@/components/common/Header';
import { Row } from '@/components/common/Row';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { UrgentTaskNotice } from '@/components/maintenance/UrgentTaskNotice';
import { useAction } from '@/hooks/useAction';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useVehicles } from '@/hooks/useVehicles';
import { formatDuration } from '@/lib/format/duration';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { Ride } from '@/lib/models';
import { defineRideForm, isShortRide, type RideDetails } from '@/lib/rides/rideForm';
import { RideFiguresCard } from './RideFiguresCard';
import { RideTextFields } from './RideTextFields';
import { TrackCard } from './TrackCard';

export function RideSummary({ ride }: { ride: Ride }): ReactElement {
  const { rideRecorder, adapters } = useServices();
  const { formatDate, formatDistance, formatOdometer, formatShortDistance } = useFormatter();
  const form = useDefinedForm(defineRideForm(ride));
  const [openDialog, setOpenDialog] = useState<'discard' | 'shortRide' | null>(null);
  // The ride has to be saved or discarded, so going back asks to discard it.
  const leaveGuard = useLeaveGuard(true);
  const vehicle = useVehicles().data?.find(({ id }) => id === ride.vehicleId);
  // Fixed at first render: once saved, the ride is part of the vehicle's own total.
  const [odometerM] = useState((vehicle?.totalOdometerM ?? 0) + ride.distanceM);

  const save = useAction(
    async ({ title, note }: RideDetails) => {
      await rideRecorder.save({ title, note });
      adapters.haptics.playSuccess();
      leaveGuard.leave(() => router.dismissTo('/history'));
    },
    { successMessage: 'Ride saved' },
  );
  const discard = useAction(
    async () => {
      await rideRecorder.discard();
      leaveGuard.leave(() => router.dismissTo('/'));
    },
    {
      successMessage: 'Ride discarded',
      failureMessage: 'The ride could not be discarded. Try again.',
    },
  );
  const submitForm = form.handleSubmit(save.run);

  function closeDialog(): void {
    setOpenDialog(null);
    leaveGuard.cancel();
  }

  return (
    <>
      <TextScaleLimit value={textScaleLimits.riding}>
        <TitleHeader title="Ride finished">
          <AppText variant="secondary" maxFontSizeMultiplier={1}>
            {`${formatDate(ride.startedAt, 'weekday')}, ${formatDate(ride.startedAt, 'time')}`}
          </AppText>
        </TitleHeader>
      </TextScaleLimit>
      <ScreenContent>
        <TrackCard rideId={ride.id} />
        <RideFiguresCard
          totals={ride}
          captions={[vehicle?.name ?? '', `now ${joinMeasurement(formatOdometer(odometerM))}`]}
        />
        <UrgentTaskNotice vehicleId={ride.vehicleId} odometerM={odometerM} />
        <RideTextFields control={form.control} ride={ride} />
      </ScreenContent>
      <ScreenFooter>
        <Row>
          <Button
            label="Discard"
            variant="dangerText"
            size="large"
            onPress={() => setOpenDialog('discard')}
            style={styles.discard}
          />
          <Button
            label="Save"
            icon="check"
            size="large"
            isBusy={save.isPending}
            onPress={() => (isShortRide(ride) ? setOpenDialog('shortRide') : submitForm())}
            style={styles.save}
          />
        </Row>
      </ScreenFooter>
      <ConfirmDialog
        isVisible={openDialog === 'shortRide'}
        title="Save anyway?"
        message={`This ride is very short: ${joinMeasurement(formatShortDistance(ride.distanceM))} in ${formatDuration(ride.totalTimeS)}.`}
        confirmLabel="Save anyway"
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          submitForm();
        }}
      />
      <ConfirmDialog
        isVisible={openDialog === 'discard' || leaveGuard.isConfirming}
        title="Discard this ride?"
        message={`Its track will be lost, and its ${joinMeasurement(formatDistance(ride.distanceM))} will not count towards the odometer.`}
        confirmLabel="Discard ride"
        cancelLabel="Keep it"
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          discard.run();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ discard: { flex: 1 }, save: { flex: 2 } });
