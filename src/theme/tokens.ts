import {Platform} from 'react-native';

const dark = {
  page: '#0c0e14',
  card: '#141720',
  raised: '#1c202c',
  line: '#282e3c',
  tint: '#231d3d',
  text: '#f3f5fa',
  secondaryText: '#a3abbb',
  brand: '#7558f0',
  brandText: '#c4b6ff',
  onBrand: '#ffffff',
  good: '#4ad6a0',
  warning: '#f2bd55',
  bad: '#ff7783',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  page: '#f5f6fa',
  card: '#ffffff',
  raised: '#eceef5',
  line: '#dde0ea',
  tint: '#ece7ff',
  text: '#14161d',
  secondaryText: '#596173',
  brand: '#6547e0',
  brandText: '#5537cc',
  onBrand: '#ffffff',
  good: '#0b7550',
  warning: '#875600',
  bad: '#c22739',
};

export const palettes = {dark, light};

/** The same in both themes, because scanners expect black on white. */
export const qrColors = {ink: '#000000', paper: '#ffffff'};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {control: 10, card: 14, sheet: 22, round: 999} as const;

export const sizes = {
  touchTarget: 44,
  topBar: 60,
  readableWidth: 640,
  sheetWidth: 480,
} as const;

export const typography = {
  caption: {fontSize: 13, lineHeight: 19},
  body: {fontSize: 15, lineHeight: 22},
  strong: {fontSize: 15, lineHeight: 22, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 28, fontWeight: '700'},
  figure: {fontSize: 52, lineHeight: 64, fontWeight: '700'},
  code: {
    fontSize: 26,
    fontWeight: '700',
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
} as const;

/** Bars have a fixed place on screen, so their text grows only this much. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
