import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_LARGE_FONT_SCALE,
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from './theme.ts';
import { useColors } from './use-colors.ts';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a ticking number does not shift. */
  isTabular?: boolean;
}

/** Text in one of the theme's styles and colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const isLarge = variant === 'display' || variant === 'largeTitle';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
