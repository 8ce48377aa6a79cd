import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Divider } from '@/components/common/Card';
import { FigureValue } from '@/components/common/Figure';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { type FuelInterval, getConsumption } from '@/lib/fuel/consumption';
import type { FuelEntry } from '@/lib/models';

interface FuelEntryRowProps {
  entry: FuelEntry;
  /** The valid interval that the entry closes, if any. */
  interval: FuelInterval | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** Names the reason that an entry has no consumption figure. */
function getStatusLabel(entry: FuelEntry): string {
  if (!entry.fullTank) return 'Partial';
  return entry.hasMissedPreviousEntry ? 'After a gap' : 'Full tank';
}

/** One row of the log. The rows draw one card between them, since the list is virtualised. */
export function FuelEntryRow({
  entry,
  interval,
  isFirst,
  isLast,
}: FuelEntryRowProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const dateText = formatter.formatDate(entry.date, 'dayYear');
  const details = [
    joinMeasurement(formatter.formatOdometer(entry.odometerM)),
    joinMeasurement(formatter.formatVolume(entry.volumeL)),
    ...(entry.cost === null ? [] : [formatter.formatCost(entry.cost)]),
  ];
  const consumption = interval && formatter.formatConsumption(getConsumption(interval));
  const outcomeText = consumption ? joinMeasurement(consumption) : getStatusLabel(entry);

  return (
    <View
      style={[
        styles.cardSlice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {!isFirst && <Divider />}
      <Touchable
        label={[dateText, ...details, outcomeText, ...(entry.note ? [entry.note] : [])].join(', ')}
        onPress={() => router.push(`/fuel/${encodeURIComponent(entry.id)}`)}
        style={styles.control}
      >
        <TextScaleLimit value={textScaleLimits.narrowColumn}>
          <Row style={styles.headline}>
            <Fill>
              <AppText variant="rowTitle">{dateText}</AppText>
            </Fill>
            {consumption ? <FigureValue value={consumption} /> : <Badge label={outcomeText} />}
          </Row>
        </TextScaleLimit>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
        {entry.note && (
          <AppText variant="secondary" numberOfLines={1}>
            {entry.note}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cardSlice: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  control: { paddingVertical: spacing.md },
  headline: { minHeight: 28 },
});
