/** Compact options that wrap onto as many lines as the text size needs. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';
import { useFontScale } from './use-font-scale.ts';

interface ChoiceGridProps {
  /** The accessible name of the whole set. */
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChoiceGrid({ label, role, children }: ChoiceGridProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface ChoiceProps {
  /** The accessible name, and the visible text unless `shortLabel` is given. */
  label: string;
  shortLabel?: string;
  role: 'radio' | 'checkbox';
  /** How many choices share a line at the default text size. */
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function Choice({
  label,
  shortLabel = label,
  role,
  columnCount,
  isSelected,
  onPress,
}: ChoiceProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const scaledColumnCount = Math.max(2, Math.floor(columnCount / fontScale));
  return (
    <View style={[styles.cell, { width: `${100 / scaledColumnCount}%` }]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        label={label}
        onPress={onPress}
        style={[styles.choice, { backgroundColor: isSelected ? colors.accentSolid : colors.fill }]}
      >
        <AppText variant="label" color={isSelected ? 'onSolid' : 'text'} isCentered>
          {shortLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: { padding: SPACING.xs },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
