import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles, useColors } from '@/tokens/theme';
import { typography } from '@/tokens/typography';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered text input that fields and search are built on. */
export function InputBox({ hasError, leading, trailing, onFocus, onBlur, style, ...inputProps }: InputBoxProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        // Android fills a selection with this colour as it is, so an opaque one would hide the text.
        selectionColor={Platform.OS === 'android' ? colors.primaryShadow : colors.primary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        maxFontSizeMultiplier={2}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
