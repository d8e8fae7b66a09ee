import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'accent',
  background,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
