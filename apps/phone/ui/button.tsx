import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text.tsx';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

const VARIANT_COLORS = {
  primary: { background: 'accentSolid', content: 'onSolid' },
  secondary: { background: 'accentTint', content: 'accent' },
  neutral: { background: 'fill', content: 'text' },
  plain: { background: null, content: 'accent' },
  accept: { background: 'positiveSolid', content: 'onSolid' },
  destructive: { background: 'dangerSolid', content: 'onSolid' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  /** The visible text, which is also the accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A capsule button with a text label. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled = false,
  isPending = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isPending && Icon && <Icon size={size === 'large' ? 20 : 18} color={colors[content]} />}
      <AppText
        variant={size === 'large' ? 'headline' : 'label'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
