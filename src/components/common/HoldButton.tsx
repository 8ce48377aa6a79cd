import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, Easing, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { spacing, touchTargets } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { MAX_LARGE_BUTTON_TEXT_SCALE } from './Button';
import { getButtonStyle } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Long enough that a glove brushing the screen cannot end a ride. */
const HOLD_DURATION_MS = 1000;
const HINT_DURATION_MS = 2500;
const HINT = 'Hold for 1 second';

interface HoldButtonProps {
  label: string;
  icon?: IconName;
  onHold(): void;
  style?: StyleProp<ViewStyle>;
}

/** A button that acts after a hold. A short tap explains the hold; a screen reader needs none. */
export function HoldButton({ label, icon, onHold, style }: HoldButtonProps): ReactElement {
  const colors = useColors();
  const [progress] = useState(() => new Animated.Value(0));
  const [isHintVisible, setIsHintVisible] = useState(false);
  // Pressable's own long press is cancelled by a 10-point slip, which a vibrating mount causes.
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(holdTimerRef.current), []);
  useEffect(() => {
    if (!isHintVisible) return;
    const hintTimer = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(hintTimer);
  }, [isHintVisible]);

  function startHold(): void {
    // Pressable omits `onPressOut` between two presses that follow each other within 130 ms.
    endHold();
    holdTimerRef.current = setTimeout(onHold, HOLD_DURATION_MS);
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function endHold(): void {
    clearTimeout(holdTimerRef.current);
    progress.setValue(0);
  }

  return (
    <Touchable
      label={label}
      onPressIn={startHold}
      onPressOut={endHold}
      onPress={() => setIsHintVisible(true)}
      pressRetentionOffset={spacing.xxl}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={onHold}
      onAccessibilityTap={onHold}
      style={[getButtonStyle('danger', colors), styles.button, style]}
    >
      {icon && !isHintVisible && <Icon name={icon} color="error" />}
      <AppText
        variant="rowTitle"
        color="error"
        maxFontSizeMultiplier={MAX_LARGE_BUTTON_TEXT_SCALE}
        style={styles.label}
      >
        {isHintVisible ? HINT : label}
      </AppText>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.error, transform: [{ scaleX: progress }] }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.riding,
    paddingHorizontal: spacing.md,
    gap: spacing.sm,
    overflow: 'hidden',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 10, transformOrigin: 'left' },
});
