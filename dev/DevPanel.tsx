import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { colorSchemes, radii, spacing, typography } from '@/constants/theme';
import type { DevControls } from './devControls';
import type { Simulation } from './simulation/simulatedGps';

const colors = colorSchemes.dark;

interface Choice {
  title: string;
  key: keyof Simulation;
  valuesByLabel: Record<string, Simulation[keyof Simulation]>;
}

const CHOICES: Choice[] = [
  {
    title: 'Speed',
    key: 'speedMps',
    valuesByLabel: { 'Stand still': 0, '18 km/h': 5, '54 km/h': 15, '108 km/h': 30 },
  },
  { title: 'Open route', key: 'isLeavingCourse', valuesByLabel: { Follow: false, Leave: true } },
  { title: 'Signal', key: 'hasSignal', valuesByLabel: { Good: true, Lost: false } },
  { title: 'Time scale', key: 'timeScale', valuesByLabel: { '1×': 1, '5×': 5, '30×': 30 } },
  {
    title: 'Location access',
    key: 'access',
    valuesByLabel: {
      Granted: 'granted',
      'Not asked': 'undetermined',
      Denied: 'denied',
      Approximate: 'approximate',
      'Services off': 'servicesOff',
    },
  },
  {
    title: 'Background task, from the next Start',
    key: 'updateMode',
    valuesByLabel: { Allowed: 'background', Refused: 'foregroundOnly' },
  },
];

interface OptionProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

function Option({ label, isSelected, onPress }: OptionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text style={[styles.text, isSelected && { color: colors.onPrimary }]}>{label}</Text>
    </Pressable>
  );
}

function PanelContent({ controls }: { controls: DevControls }): ReactElement {
  const simulation = useStore(controls.gps.store);
  const dataActions = {
    'Sample data': () => controls.loadSampleData('realistic'),
    'Worst case': () => controls.loadSampleData('worstCase'),
    '5,000 rides': () => controls.loadSampleData('tenYears'),
    Reset: controls.reset,
  };
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {CHOICES.map(({ title, key, valuesByLabel }) => (
        <View key={key} style={styles.options}>
          <Text style={styles.title}>{title}</Text>
          {Object.entries(valuesByLabel).map(([label, value]) => (
            <Option
              key={label}
              label={label}
              isSelected={simulation[key] === value}
              onPress={() => controls.gps.store.setState({ [key]: value })}
            />
          ))}
        </View>
      ))}
      <View style={styles.options}>
        <Text style={styles.title}>Replace all data</Text>
        {Object.entries(dataActions).map(([label, replaceData]) => (
          <Option
            key={label}
            label={label}
            onPress={() => replaceData().then(() => reloadAppAsync())}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** Controls the simulated GPS and the sample data. */
export function DevPanel({
  controls,
  isInitiallyOpen,
}: {
  controls: DevControls;
  isInitiallyOpen: boolean;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View testID="devPanel" style={styles.container}>
      <Option label={isOpen ? 'Hide' : 'GPS'} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && <PanelContent controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '20%',
    left: spacing.xs,
    maxHeight: '76%',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  panel: { width: 240, borderRadius: radii.card, backgroundColor: colors.surface },
  content: { padding: spacing.md, gap: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { ...typography.label, width: '100%', color: colors.onSurfaceVariant },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  text: { ...typography.secondaryStrong, color: colors.onSurface },
});
