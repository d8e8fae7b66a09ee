import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text.tsx';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** The step that resolves the condition. */
  action?: { label: string; onPress: () => void } | undefined;
}

/** A condition that lasts until it is resolved, such as a denied permission. */
export function Banner({ icon: Icon, tone, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={20} color={colors[tone]} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="callout">{message}</AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.group,
  },
  texts: { flex: 1 },
  // The negative margins let the target overlap the padding, so that its text looks evenly spaced.
  action: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
