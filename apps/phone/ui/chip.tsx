import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { RADIUS, SPACING, type Tone } from './theme.ts';
import { useColors } from './use-colors.ts';

export interface ChipProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

/** A status, told by a word and an icon as well as by its color. */
export function Chip({ label, icon: Icon, tone }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={12} strokeWidth={2.6} color={colors[tone]} />
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
  label: { flexShrink: 1 },
});
