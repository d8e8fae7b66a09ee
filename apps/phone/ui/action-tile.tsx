import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { RADIUS, SPACING, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

/** Arranges `ActionTile`s side by side, as on a contact card. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface ActionTileProps {
  /** The visible text, which is also the accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function ActionTile({
  label,
  icon: Icon,
  onPress,
  tone = 'accent',
  isDisabled,
}: ActionTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon size={22} color={colors[tone]} />
      <AppText variant="caption" color={tone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.group,
  },
});
