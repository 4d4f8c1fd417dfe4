const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  /** Whatever floats above cards: the tab bar, toasts, map buttons. */
  raised: '#FFFFFF',
  fill: 'rgba(118,118,128,0.12)',
  /** The chosen segment, on top of `fill`. */
  chosen: '#FFFFFF',
  separator: 'rgba(60,60,67,0.18)',
  text: '#000000',
  secondary: '#636366',
  blue: '#0062CC',
  red: '#D70015',
  green: '#1F7A38',
  amber: '#9A5200',
  blueTint: '#E6F0FA',
  redTint: '#FDF0F1',
  greenTint: '#EAF7ED',
  amberTint: '#FFF3E0',
  /** The drawn map: its ground, its grid, and where people live. */
  mapGround: '#FBFCFD',
  mapGrid: 'rgba(60,80,110,0.08)',
  mapTown: '#C3CFDC',
  /** Behind white text, in either scheme. */
  solidBlue: '#0062CC',
  solidRed: '#D70015',
  scrim: 'rgba(0,0,0,0.6)',
  white: '#FFFFFF',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  fill: 'rgba(118,118,128,0.24)',
  chosen: '#545458',
  separator: 'rgba(84,84,88,0.6)',
  text: '#FFFFFF',
  secondary: 'rgba(235,235,245,0.6)',
  blue: '#409CFF',
  red: '#FF6961',
  green: '#30D158',
  amber: '#FFB340',
  blueTint: '#142C47',
  redTint: '#3A1D1C',
  greenTint: '#16301E',
  amberTint: '#382A12',
  mapGround: '#14181C',
  mapGrid: 'rgba(200,220,240,0.07)',
  mapTown: '#3B4552',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radius = { tile: 8, field: 12, card: 16, sheet: 24, full: 999 } as const;

export const size = { touch: 44, button: 50, field: 52, tabBar: 58, column: 520 } as const;

export const shadow = {
  card: '0 2px 8px rgba(0,0,0,0.06)',
  floating: '0 6px 24px rgba(0,0,0,0.16)',
} as const;

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  largeTitle: { fontFamily: font.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  body: { fontFamily: font.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  detail: { fontFamily: font.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  footnote: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;
