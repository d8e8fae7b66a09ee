import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from './theme.ts';
import { useColors } from './use-colors.ts';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** The accessible name. Null names the control by all the text that it shows. */
  label: string | null;
  /** How a press shows: a control dims, and a list row fills. */
  feedback?: 'dim' | 'fill';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has an accessible name, a pressed state and a disabled state. */
export function Touchable({
  label,
  feedback = 'dim',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const colors = useColors();
  const pressedStyle =
    feedback === 'dim' ? { opacity: PRESSED_OPACITY } : { backgroundColor: colors.fill };
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
