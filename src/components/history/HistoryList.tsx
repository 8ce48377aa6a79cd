import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount, joinMeasurement } from '@/lib/format/numberFormatter';
import type { Vehicle } from '@/lib/models';
import type { HistoryItem, MonthTotals } from '@/lib/rides/history';
import { ExportReminder } from './ExportReminder';
import { RideRow } from './RideRow';

function MonthHeader({ month, rideCount, distanceM }: MonthTotals): ReactElement {
  const formatter = useFormatter();
  const distanceText = joinMeasurement(formatter.formatDistance(distanceM));
  return (
    <Row accessible role="heading" style={styles.monthHeader}>
      <AppText variant="label">{formatter.formatDate(month, 'monthYear')}</AppText>
      <AppText variant="label">{`${formatCount(formatter, rideCount, 'ride')} · ${distanceText}`}</AppText>
    </Row>
  );
}

interface HistoryListProps {
  items: HistoryItem[];
  vehicles: Vehicle[];
  onEndReached(): void;
}

export function HistoryList({ items, vehicles, onEndReached }: HistoryListProps): ReactElement {
  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.kind === 'month') return <MonthHeader {...item.totals} />;
    const vehicleName = vehicles.find(({ id }) => id === item.ride.vehicleId)?.name ?? '';
    return (
      <View style={styles.rideItem}>
        <RideRow ride={item.ride} vehicleName={vehicleName} />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={ExportReminder}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // A newly saved ride should appear at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  monthHeader: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  rideItem: { paddingBottom: spacing.md },
});
