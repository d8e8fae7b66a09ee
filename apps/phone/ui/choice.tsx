/** A grid of compact options, of which one is selected. */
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
  children: ReactNode;
}

export function ChoiceGrid({ label, children }: ChoiceGridProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface ChoiceProps {
  /** The visible text, which is also the accessible name. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Choice({ label, isSelected, onPress }: ChoiceProps): ReactNode {
  const colors = useColors();
  const columnCount = useFontScale() > 1 ? 2 : 3;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={label}
        onPress={onPress}
        style={[styles.choice, { backgroundColor: isSelected ? colors.accentSolid : colors.fill }]}
      >
        <AppText variant="label" color={isSelected ? 'onSolid' : 'text'} isCentered>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md },
  cell: { padding: SPACING.xs },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
