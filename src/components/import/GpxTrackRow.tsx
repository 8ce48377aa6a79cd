import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { Touchable } from '@/components/common/Touchable';
import { Thumbnail } from '@/components/map/Thumbnail';
import { SPARSE_ROUTE_WARNING, SparseRouteWarning } from '@/components/route/SparseRouteWarning';
import { spacing } from '@/constants/theme';
import { type Formatter, useFormatter } from '@/hooks/useFormatter';
import type { TrackChoice } from '@/hooks/useGpxSelection';
import { formatDuration } from '@/lib/format/duration';
import { joinMeasurement } from '@/lib/format/numberFormatter';

/** Returns the lines under the track's name: what it becomes, then its figures. */
function describeChoice(formatter: Formatter, { track, ride, isDuplicate }: TrackChoice): string[] {
  const distanceM = ride?.distanceM ?? track.route.lengthM;
  const distanceText = joinMeasurement(formatter.formatDistance(distanceM));
  if (ride === null) {
    return isDuplicate ? ['Already in your routes', distanceText] : [`Route · ${distanceText}`];
  }
  const dateText = formatter.formatDate(ride.startedAt, 'weekdayYear');
  return [
    isDuplicate ? 'Already in History' : `Ride · ${dateText}`,
    `${distanceText} · ${formatDuration(ride.movingTimeS)}`,
  ];
}

interface GpxTrackRowProps {
  choice: TrackChoice;
  onToggle(): void;
}

export function GpxTrackRow({ choice, onToggle }: GpxTrackRowProps): ReactElement {
  const { track, ride, isDuplicate, isSelected } = choice;
  const lines = describeChoice(useFormatter(), choice);
  const showsWarning = ride === null && track.route.isSparse;

  return (
    <Touchable
      label={[track.name, ...lines, ...(showsWarning ? [SPARSE_ROUTE_WARNING] : [])].join(', ')}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDuplicate}
      onPress={onToggle}
      style={styles.control}
    >
      <Card style={styles.card}>
        <Row>
          <Thumbnail thumbnail={track.thumbnail} />
          <TextScaleLimit value={textScaleLimits.narrowColumn}>
            <Fill>
              <AppText variant="rowTitle" numberOfLines={2}>
                {track.name}
              </AppText>
              {lines.map((line) => (
                <AppText key={line} variant="secondary">
                  {line}
                </AppText>
              ))}
            </Fill>
          </TextScaleLimit>
          {!isDuplicate && (
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'primary' : 'outline'}
            />
          )}
        </Row>
        {showsWarning && <SparseRouteWarning />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: spacing.md },
  card: { padding: spacing.md },
});
