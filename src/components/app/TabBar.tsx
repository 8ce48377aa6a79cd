import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ActiveRideBar } from '@/components/ride/ActiveRideBar';
import { spacing, touchTargets } from '@/constants/theme';
import { useIsLandscape } from '@/hooks/useAppSize';
import { useColors } from '@/hooks/useColors';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Ride', icon: 'speedometer', selectedIcon: 'speedometer' },
  { routeName: 'history', label: 'History', icon: 'history', selectedIcon: 'history' },
  {
    routeName: 'vehicles',
    label: 'Vehicles',
    icon: 'garage-variant',
    selectedIcon: 'garage-variant',
  },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

/** Four labels share the width of the narrowest phone. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const isLandscape = useIsLandscape();
  const selectedRouteName = state.routes[state.index].name;

  return (
    <View style={{ backgroundColor: colors.background }}>
      {selectedRouteName !== 'index' && (
        <ActiveRideBar onPress={() => navigation.navigate('index')} />
      )}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            borderColor: colors.outlineVariant,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {TABS.map(({ routeName, label, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isLandscape && styles.landscapeTab]}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]} />
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
              <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  landscapeTab: { flexDirection: 'row', minHeight: touchTargets.regular, gap: spacing.sm },
  indicator: { position: 'absolute', top: -1, left: '30%', right: '30%', height: 2 },
});
