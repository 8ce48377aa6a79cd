import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FuelLogTab } from '@/components/fuel/FuelLogTab';
import { MaintenanceTab } from '@/components/maintenance/MaintenanceTab';
import { spacing } from '@/constants/theme';
import type { VehicleWithTotals } from '@/lib/models';
import { StatisticsTab } from './StatisticsTab';

const TABS = [
  { value: 'stats', label: 'Stats', Content: StatisticsTab },
  { value: 'fuel', label: 'Fuel log', Content: FuelLogTab },
  { value: 'service', label: 'Service', Content: MaintenanceTab },
];

interface VehicleTabsProps {
  vehicle: VehicleWithTotals;
  /** Stats is shown in place of a tab that the vehicle does not have. */
  initialTab?: string;
}

export function VehicleTabs({ vehicle, initialTab }: VehicleTabsProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialTab);
  const tabs = TABS.filter(({ value }) => value !== 'fuel' || vehicle.motorised);
  const tab = tabs.find(({ value }) => value === selectedValue) ?? tabs[0];
  return (
    <>
      <View style={styles.tabBar}>
        <SegmentedControl
          label="Vehicle sections"
          optionRole="tab"
          options={tabs}
          value={tab.value}
          onChange={setSelectedValue}
        />
      </View>
      <tab.Content vehicle={vehicle} />
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
