import { type ReactElement, useMemo } from 'react';
import { ProfileCard } from '@/components/chart/ProfileCard';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ScreenContent } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTrackSamples } from '@/hooks/useRide';
import { useVehicles } from '@/hooks/useVehicles';
import type { Ride } from '@/lib/models';
import { createProfiles } from '@/lib/rides/profiles';
import { RideFiguresCard } from './RideFiguresCard';
import { TrackCard } from './TrackCard';

function RideProfiles({ ride }: { ride: Ride }): ReactElement {
  const { formatSpeed, formatShortDistance } = useFormatter();
  const samples = useTrackSamples(ride.id, 'overview').data;
  const { speeds, elevations } = useMemo(() => createProfiles(samples ?? []), [samples]);
  const elevationsM = elevations.map((point) => point.value);
  return (
    <>
      <ProfileCard
        title="Speed"
        points={speeds}
        range={[0, ride.maxSpeedMps]}
        formatValue={formatSpeed}
      />
      <ProfileCard
        title="Elevation"
        points={elevations}
        range={[Math.min(...elevationsM), Math.max(...elevationsM)]}
        formatValue={formatShortDistance}
      />
    </>
  );
}

export function RideDetail({ ride }: { ride: Ride }): ReactElement {
  const { formatDate } = useFormatter();
  const vehicle = useVehicles().data?.find(({ id }) => id === ride.vehicleId);
  const dateText = `${formatDate(ride.startedAt, 'dayYear')}, ${formatDate(ride.startedAt, 'time')}`;
  return (
    <ScreenContent>
      <TrackCard rideId={ride.id} />
      <RideFiguresCard totals={ride} captions={[dateText, vehicle?.name ?? '']} />
      <RideProfiles ride={ride} />
      {ride.note !== null && (
        <Card style={{ gap: spacing.xs }}>
          <AppText variant="label">Note</AppText>
          <AppText selectable>{ride.note}</AppText>
        </Card>
      )}
    </ScreenContent>
  );
}
