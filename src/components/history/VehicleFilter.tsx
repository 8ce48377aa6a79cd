import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { VehicleChips } from '@/components/vehicle/VehicleChips';
import { spacing } from '@/constants/theme';
import type { Vehicle } from '@/lib/models';

interface VehicleFilterProps {
  vehicles: Vehicle[];
  /** Null stands for all vehicles. */
  selectedId: string | null;
  onSelect(vehicleId: string | null): void;
}

export function VehicleFilter(props: VehicleFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Vehicle filter"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        isSelected={props.selectedId === null}
        onPress={() => props.onSelect(null)}
      />
      <VehicleChips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
});
