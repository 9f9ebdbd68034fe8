import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, FONTS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getMaxFontScale } from '@/utils/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The framed text input under TextField and SearchField. */
export function Input({
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component: ComponentType<TextInputProps> = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <Component
        placeholderTextColor={colors.textHint}
        maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  /** Aligns a 44 dp icon button with the frame's padding. */
  trailingButton: { marginRight: -10 },
}));
