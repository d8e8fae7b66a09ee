/** Every color, size and text style of the app. LOOK.md explains the choices. */
import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E9E9EE',
  separator: '#D5D5DB',
  backdrop: '#00000066',
  text: '#0B0B0F',
  secondaryText: '#62626B',
  /** Text and icons on any of the `Solid` colors. */
  onSolid: '#FFFFFF',
  accent: '#1659D9',
  accentTint: '#E2EBFD',
  accentSolid: '#1B62E8',
  positive: '#14702F',
  positiveTint: '#E1F4E6',
  positiveSolid: '#1A8238',
  warning: '#8A5200',
  warningTint: '#FDF0D8',
  danger: '#C41E1A',
  dangerTint: '#FDE7E5',
  dangerSolid: '#D92B25',
  neutral: '#55555E',
  neutralTint: '#E9E9EE',
  neutralSolid: '#26262B',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2F',
  separator: '#3A3A3D',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  secondaryText: '#A1A1AA',
  onSolid: '#FFFFFF',
  accent: '#74A7FF',
  accentTint: '#182A4B',
  accentSolid: '#2A6AEB',
  positive: '#4CD871',
  positiveTint: '#15321E',
  positiveSolid: '#1A8238',
  warning: '#FFB84D',
  warningTint: '#38290F',
  danger: '#FF7B72',
  dangerTint: '#3E1A19',
  dangerSolid: '#D92B25',
  neutral: '#B4B4BC',
  neutralTint: '#2C2C2F',
  neutralSolid: '#3A3A3F',
};

/** The meaning of a chip, banner or badge. Each has a text color and a `Tint` background. */
export type Tone = 'accent' | 'positive' | 'warning' | 'danger' | 'neutral';

/** The in-call screen is dark in both color schemes. */
export const CALL_COLORS = {
  gradientTop: '#1D3566',
  background: '#0A0F1C',
  panel: '#FFFFFF1A',
  secondaryText: '#C3CADB',
};

/** QR readers need dark modules on a light background, whatever the color scheme. */
export const PRINT_COLORS = { paper: '#FFFFFF', ink: '#000000', secondaryInk: '#4A4A52' };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { control: 12, group: 20, sheet: 32, capsule: 999 };
export const MIN_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** The two largest styles grow less, as the system's own titles do, so that a word fits a line. */
export const MAX_LARGE_FONT_SCALE = 1.3;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 6px 20px #00000033';

export const TEXT_STYLES = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '300', letterSpacing: -1 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
