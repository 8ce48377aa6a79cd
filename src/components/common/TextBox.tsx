import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { spacing, typography } from '@/constants/theme';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { AppText } from './AppText';
import { getInputBoxStyle } from './Field';
import { useMaxTextScale } from './textScale';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** A unit or currency symbol, shown after the text. */
  suffix?: string;
  hasError?: boolean;
}

export function TextBox({ label, suffix, hasError, onBlur, ...props }: TextBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusHighlight = isFocused ? 'primary' : null;
  return (
    <View style={getInputBoxStyle(colors, hasError ? 'error' : focusHighlight)}>
      <TextInput
        aria-label={label}
        accessibilityHint={suffix}
        keyboardAppearance={useColorSchemeName()}
        maxFontSizeMultiplier={useMaxTextScale('input')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.outline}
        cursorColor={colors.primary}
        disableFullscreenUI
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.onSurface }]}
        {...props}
      />
      {suffix ? (
        <AppText variant="input" color="onSurfaceVariant">
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    maxHeight: 160,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The box draws the focus highlight.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
