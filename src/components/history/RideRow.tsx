import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { TouchableCard } from '@/components/common/Card';
import { FigureValue } from '@/components/common/Figure';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { Thumbnail } from '@/components/map/Thumbnail';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDuration } from '@/lib/format/duration';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { HistoryRide } from '@/lib/rides/history';
import { getRideTitle } from '@/lib/rides/rideTitle';

interface RideRowProps {
  ride: HistoryRide;
  vehicleName: string;
}

export const RideRow = memo(function RideRow({ ride, vehicleName }: RideRowProps) {
  const { formatDate, formatDistance, formatSpeed } = useFormatter();
  const title = getRideTitle(ride);
  const distance = formatDistance(ride.distanceM);
  const dateLine = `${formatDate(ride.startedAt, 'weekday')} · ${vehicleName}`;
  const figureLine = [
    formatDuration(ride.movingTimeS),
    `avg ${formatSpeed(ride.avgSpeedMps).value}`,
    `max ${joinMeasurement(formatSpeed(ride.maxSpeedMps))}`,
  ].join(' · ');

  return (
    <TouchableCard
      label={[title, joinMeasurement(distance), dateLine, figureLine].join(', ')}
      onPress={() => router.push({ pathname: '/ride/[id]', params: { id: ride.id } })}
      style={styles.card}
    >
      <Thumbnail thumbnail={ride.thumbnail} />
      <TextScaleLimit value={textScaleLimits.narrowColumn}>
        <Fill>
          <Row style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <FigureValue value={distance} />
          </Row>
          <AppText variant="secondary" numberOfLines={1}>
            {dateLine}
          </AppText>
          <AppText variant="secondary">{figureLine}</AppText>
        </Fill>
      </TextScaleLimit>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  titleRow: { alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
