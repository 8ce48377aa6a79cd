import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/Sheet';
import { deleteRide } from '@/db/rideRepository';
import { goBack } from '@/hooks/goBack';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveRideAsRoute } from '@/hooks/useSaveRideAsRoute';
import { useShareRideGpx } from '@/hooks/useShareRideGpx';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { Ride } from '@/lib/models';
import { getRideTitle } from '@/lib/rides/rideTitle';

/** The header actions of Ride detail. */
export function RideActions({ ride }: { ride: Ride }): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const distanceText = joinMeasurement(useFormatter().formatDistance(ride.distanceM));
  const shareGpx = useShareRideGpx();
  const saveAsRoute = useSaveRideAsRoute();
  const deleteAction = useDeleteAction((sql) => deleteRide(sql, ride.id), goBack, 'Ride deleted');

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share as GPX"
        isDisabled={shareGpx.isPending}
        onPress={() => shareGpx.run(ride)}
      />
      <IconButton icon="dots-vertical" label="Ride options" onPress={() => setOverlay('menu')} />
      <MenuSheet
        isVisible={overlay === 'menu'}
        title={getRideTitle(ride)}
        onDismiss={closeOverlay}
        items={[
          {
            label: 'Edit ride',
            icon: 'pencil-outline',
            onPress: () => router.push({ pathname: '/ride/[id]/edit', params: { id: ride.id } }),
          },
          {
            label: 'Ride this again',
            icon: 'navigation-variant-outline',
            onPress: () => saveAsRoute.run(ride),
          },
          {
            label: 'Delete ride',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOverlay('deleteDialog'),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={overlay === 'deleteDialog'}
        title="Delete this ride?"
        message={`Its track and note will be lost, and ${distanceText} will come off the vehicle’s odometer.`}
        confirmLabel="Delete"
        isDestructive
        onCancel={closeOverlay}
        onConfirm={() => {
          closeOverlay();
          deleteAction.run();
        }}
      />
    </>
  );
}
