import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text.tsx';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useColors } from '../../ui/use-colors.ts';
import { useFontScale } from '../../ui/use-font-scale.ts';
import { WEEKDAYS } from '../format-quiet-hours.ts';

interface DayPickerProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

/** The seven weekdays as round checkboxes, which wrap on a narrow screen. */
export function DayPicker({ days, onChange }: DayPickerProps): ReactNode {
  const colors = useColors();
  const size = MIN_TARGET_SIZE * useFontScale();
  return (
    <View role="group" aria-label="Days" style={styles.picker}>
      {WEEKDAYS.map(({ day, name, shortName }) => {
        const isSelected = days.includes(day);
        const toggledDays = isSelected ? days.filter((other) => other !== day) : [...days, day];
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            label={shortName}
            accessibilityHint={name}
            onPress={() => onChange(toggledDays)}
            style={[styles.day, { minWidth: size, height: size }]}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isSelected ? colors.accentSolid : colors.fill },
              ]}
            >
              <AppText variant="caption" color={isSelected ? 'onSolid' : 'text'}>
                {shortName}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  day: { width: '14%', alignItems: 'center', paddingVertical: 2 },
  circle: {
    height: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
