import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './theme.ts';

/** Returns the palette of the system's current color scheme. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
