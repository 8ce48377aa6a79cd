import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useFuelSummary } from '@/hooks/useFuelSummary';
import type { FuelEntry, VehicleWithTotals } from '@/lib/models';
import { FuelEntryRow } from './FuelEntryRow';
import { FuelLogActions } from './FuelLogActions';
import { FuelSummaryCard } from './FuelSummaryCard';

interface FuelEntryListProps {
  vehicle: VehicleWithTotals;
  /** Oldest first; the list shows the newest first. */
  entries: readonly FuelEntry[];
}

export function FuelEntryList({ vehicle, entries }: FuelEntryListProps): ReactElement {
  const summary = useFuelSummary(vehicle);
  const rows = useMemo(() => {
    const intervalsByEntryId = new Map(
      summary.intervals.map((interval) => [interval.closingEntry.id, interval]),
    );
    return entries
      .map((entry) => ({ entry, interval: intervalsByEntryId.get(entry.id) }))
      .reverse();
  }, [entries, summary]);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      // The default would hold the old first row in place, and scroll a new fill-up out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <FuelSummaryCard vehicle={vehicle} entries={entries} summary={summary} />
          <FuelLogActions vehicle={vehicle} entries={entries} />
        </View>
      }
      renderItem={({ item, index }) => (
        <FuelEntryRow {...item} isFirst={index === 0} isLast={index === rows.length - 1} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
});
