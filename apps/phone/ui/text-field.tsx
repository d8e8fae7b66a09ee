import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from './theme.ts';
import { useColors } from './use-colors.ts';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. The enclosing `Group` shows the title, the hint and the error. */
  label: string;
}

/** A text input that fills one row of a `Group`. */
export function TextField({ label, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      clearButtonMode="while-editing"
      style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.group,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.lg, textAlignVertical: 'top' },
});
