import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceInset: '#E8ECF0',
  border: '#DFE4EA',
  text: '#101820',
  textSecondary: '#566372',
  accent: '#08726D',
  accentBackground: '#DCF1EF',
  textOnAccent: '#FFFFFF',
  success: '#15733C',
  successBackground: '#DFF3E6',
  warning: '#8A5300',
  warningBackground: '#FDF0D5',
  error: '#B92525',
  errorBackground: '#FCE5E3',
  jsonKey: '#0B5CAD',
  jsonString: '#15733C',
  jsonNumber: '#A1430A',
  jsonLiteral: '#7438C9',
  searchHighlight: '#FFE58A',
  favorite: '#B87800',
  toggleTrack: '#C9D1DA',
  thumb: '#FFFFFF',
  scrim: 'rgba(16, 24, 32, 0.4)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0F14',
  surface: '#151B23',
  surfaceInset: '#1F2731',
  border: '#27313D',
  text: '#E9EEF3',
  textSecondary: '#97A4B3',
  accent: '#3DD6C6',
  accentBackground: '#10332F',
  textOnAccent: '#04211E',
  success: '#56D68A',
  successBackground: '#12301F',
  warning: '#F5BC55',
  warningBackground: '#35290F',
  error: '#FF8A80',
  errorBackground: '#3B1A19',
  jsonKey: '#7DBBFF',
  jsonString: '#7EE2A3',
  jsonNumber: '#FFB072',
  jsonLiteral: '#C9A5FF',
  searchHighlight: '#5C4A00',
  favorite: '#F5BC55',
  toggleTrack: '#3A4655',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, tile: 12, control: 14, card: 16, sheet: 24 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Forms and cards are centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** Headers and segmented controls scale less than content, so that they leave room for it. */
export const MAX_CHROME_FONT_SCALE = 1.35;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_400Regular',
  monoSemibold: 'IBMPlexMono_600SemiBold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subtitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 20 },
  monoStrong: { fontFamily: FONT_FAMILIES.monoSemibold, fontSize: 13, lineHeight: 20 },
  monoLarge: { fontFamily: FONT_FAMILIES.mono, fontSize: 15, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The advance width of an IBM Plex Mono character, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH_EM = 0.6;
