import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/app-text.tsx';
import { CALL_COLORS, DARK_COLORS, RADIUS, SPACING } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';

const APPEARANCES = {
  off: { background: CALL_COLORS.panel, icon: DARK_COLORS.text },
  on: { background: DARK_COLORS.text, icon: CALL_COLORS.background },
  end: { background: DARK_COLORS.dangerSolid, icon: DARK_COLORS.onSolid },
};

interface CallControlProps {
  /** The visible text and the accessible name. A toggle's label names what a press does. */
  label: string;
  icon: LucideIcon;
  appearance: keyof typeof APPEARANCES;
  isDisabled: boolean;
  onPress: () => void;
}

/** One of the round buttons of the in-call view. */
export function CallControl({
  label,
  icon: Icon,
  appearance,
  isDisabled,
  onPress,
}: CallControlProps): ReactNode {
  const colors = APPEARANCES[appearance];
  const isEnd = appearance === 'end';
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={onPress} style={styles.control}>
      <View
        style={[styles.circle, isEnd && styles.faceDown, { backgroundColor: colors.background }]}
      >
        <Icon
          size={30}
          strokeWidth={isEnd ? 0 : 1.9}
          color={colors.icon}
          fill={isEnd ? colors.icon : 'none'}
        />
      </View>
      <AppText variant="footnote" color="onSolid" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: SPACING.sm, maxWidth: 120 },
  // Turns the handset icon into the hang-up symbol.
  faceDown: { transform: [{ rotate: '135deg' }] },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
