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
  /** Adds a dot, as on an unread message. */
  isNew?: boolean;
}

/** A status, told by a word and an icon as well as by its color. */
export function Chip({ label, icon: Icon, tone, isNew = false }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={12} strokeWidth={2.6} color={colors[tone]} />
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
      {isNew && (
        <View role="img" aria-label="new" style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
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
  dot: { width: 6, height: 6, borderRadius: RADIUS.capsule },
});
