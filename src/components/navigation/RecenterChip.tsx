import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { getButtonStyle } from '@/components/common/buttonVariants';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';

export function RecenterChip({ navigator }: { navigator: RouteNavigator }): ReactElement | null {
  const colors = useColors();
  const countdownS = useStore(navigator.store, (state) => state.recenterCountdownS);
  if (countdownS === null) return null;

  return (
    <Touchable
      label="Recenter"
      aria-valuetext={`${countdownS} s`}
      onPress={navigator.recenter}
      style={[getButtonStyle('primary', colors), styles.chip]}
    >
      <Icon name="crosshairs-gps" color="onPrimary" />
      <AppText variant="largeButton" color="onPrimary" maxFontSizeMultiplier={1}>
        Recenter
      </AppText>
      <AppText variant="mediumFigure" maxFontSizeMultiplier={1} color="onPrimary">
        {countdownS}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { width: 200, maxWidth: '100%', height: touchTargets.riding, gap: spacing.sm },
});
