/** Text inputs for a `Group`, which shows their hint and their error. */
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './app-text.tsx';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_STYLES } from './theme.ts';
import { useColors } from './use-colors.ts';
import { useFontScale } from './use-font-scale.ts';

const ROW_INPUT_WIDTH = 150;

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
}

/** An input that fills its row. The group's title is its visible label. */
export function TextField({ label, style, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      clearButtonMode="while-editing"
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

/** An input for a short value, with its label before it. */
export function TextFieldRow(props: TextFieldProps): ReactNode {
  const colors = useColors();
  const flexBasis = ROW_INPUT_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      <AppText aria-hidden>{props.label}</AppText>
      <TextField
        clearButtonMode="never"
        style={[styles.rowInput, { flexBasis, backgroundColor: colors.fill }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.group,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.lg, textAlignVertical: 'top' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowInput: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    textAlign: 'right',
  },
});
