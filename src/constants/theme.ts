/** The design tokens. LOOK.md explains how they are used. */
import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#111111',
  surfaceRaised: '#1A1A1A',
  track: '#333333',
  handle: '#555555',
  hairline: 'rgba(255,255,255,0.1)',
  guideLine: 'rgba(255,255,255,0.06)',
  frameEdge: 'rgba(255,255,255,0.6)',
  frameGrid: 'rgba(255,255,255,0.2)',
  scrim: 'rgba(0,0,0,0.64)',
  accent: '#007BFF',
  accentLight: '#8CC3FF',
  accentFill: '#0070EB',
  accentGlow: 'rgba(0,123,255,0.7)',
  dangerFill: '#DC2B21',
  textPrimary: '#FFFFFF',
  textSecondary: '#CCCCCC',
  textTertiary: '#888888',
  success: '#34C759',
  warning: '#FF9500',
  danger: '#FF3B30',
  warningSurface: '#1F1200',
  waterfallFloor: '#040810',
  waterfallLow: '#021636',
  waterfallMid: '#002C6C',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { thumbnail: 8, control: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.4;

export const durationsMs = {
  press: 100,
  transition: 200,
  sheetEnter: 280,
  sheetExit: 200,
  pulse: 1600,
  toast: 4000,
} as const;

export const fontFamilies = { system: 'System', mono: 'SpaceMono_400Regular', monoBold: 'SpaceMono_700Bold' } as const;

/** Limits on the system text size: `content` can wrap and scroll, while `chrome` shares a screen that cannot. */
export const maxFontScales = { content: 2, chrome: 1.3 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.25 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500', letterSpacing: -0.2 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  sectionHeader: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  captionSmall: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  monoLarge: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.mono },
  monoMedium: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.mono },
  monoSmall: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.mono },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
