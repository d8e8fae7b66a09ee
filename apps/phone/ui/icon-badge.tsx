import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from './theme.ts';
import { useColors } from './use-colors.ts';

const SIZES = {
  small: { diameter: 34, iconSize: 19, strokeWidth: 2 },
  medium: { diameter: 44, iconSize: 23, strokeWidth: 1.9 },
  large: { diameter: 76, iconSize: 36, strokeWidth: 1.7 },
};

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A decorative line icon on a tinted circle. */
export function IconBadge({
  icon: Icon,
  tone = 'accent',
  size = 'small',
}: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { diameter, iconSize, strokeWidth } = SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: diameter, height: diameter, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon size={iconSize} strokeWidth={strokeWidth} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
});
