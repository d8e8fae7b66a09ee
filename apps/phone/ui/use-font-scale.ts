import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme.ts';

/** Returns the factor by which a layout must grow to fit the owner's text size: 1 or more. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
