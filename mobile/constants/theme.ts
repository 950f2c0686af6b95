import { Platform, type TextStyle } from 'react-native';

export const lightPalette = {
  background: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  sheetBackground: '#F2F2F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  controlFill: '#F2F2F7',
  foreground: '#111114',
  mutedForeground: '#66666E',
  border: '#E3E3E8',
  progressTrack: 'rgba(17, 17, 40, 0.12)',
  accent: '#D0123F',
  onAccent: '#FFFFFF',
  accentContainer: '#FDECF0',
  success: '#14753C',
  successContainer: '#E4F5EA',
  warning: '#8F5200',
  warningContainer: '#FFF2DC',
  inverseSurface: '#252528',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#FF8FA5',
  pressedOverlay: 'rgba(17, 17, 20, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#000000',
  groupedBackground: '#000000',
  sheetBackground: '#111113',
  surface: '#1C1C1E',
  raisedSurface: '#2C2C2F',
  selectedSegment: '#5A5A60',
  controlFill: '#252528',
  foreground: '#FFFFFF',
  mutedForeground: '#A4A4AC',
  border: '#303034',
  progressTrack: 'rgba(255, 255, 255, 0.18)',
  accent: '#FF6584',
  onAccent: '#2B000B',
  accentContainer: '#3A121C',
  success: '#56D888',
  successContainer: '#10301D',
  warning: '#FFBE5C',
  warningContainer: '#382608',
  inverseSurface: '#38383C',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#FF8FA5',
  pressedOverlay: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Text and container colours of badges and banners. Errors use `warning`: the accent is red. */
export const tones = {
  accent: { content: 'accent', container: 'accentContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  neutral: { content: 'mutedForeground', container: 'controlFill' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

export const fileTypeColors = {
  folder: '#F5A623',
  pdf: '#E5484D',
  document: '#2F6FED',
  spreadsheet: '#1F9D57',
  presentation: '#E8681C',
  image: '#8E4EC6',
  other: '#80808A',
} as const;

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const ROW_HEIGHT = 64;
export const TILE_SIZE = 44;
export const FORM_ROW_HEIGHT = Platform.OS === 'android' ? 56 : 50;
/** Limit for text in headers and other bars, whose height cannot grow freely. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const radii = { tile: 12, input: 16, card: Platform.OS === 'android' ? 16 : 26, pill: 999 };

export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.16)';
export const DISABLED_OPACITY = 0.4;
