import { StyleSheet } from 'react-native';
import { useIsDark } from './display';

const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  text: '#14211F',
  muted: '#4A5A57',
  mutedSoft: '#F0ECE4',
  primary: '#00695F',
  primarySoft: '#DEF0EC',
  onPrimary: '#FFFFFF',
  danger: '#B3261E',
  dangerSoft: '#FCE9E6',
  warning: '#7A4B00',
  warningSoft: '#FFF0D1',
  inputBorder: '#74827F',
  divider: '#E6E1D7',
  scrim: 'rgba(14, 23, 21, 0.55)',
  shadow: 'rgba(20, 33, 31, 0.16)',
};

type Colors = typeof light;

const dark: Colors = {
  background: '#0E1715',
  surface: '#1A2624',
  text: '#EEF4F2',
  muted: '#A9B8B4',
  mutedSoft: '#263431',
  primary: '#5AD1C2',
  primarySoft: '#173C37',
  onPrimary: '#06201C',
  danger: '#FFB4AB',
  dangerSoft: '#43211E',
  warning: '#F6C667',
  warningSoft: '#3B2E12',
  inputBorder: '#7A8A86',
  divider: '#2E3D3A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** A colour that carries a meaning. Each has a soft twin to stand on. */
export type Tone = 'primary' | 'muted' | 'warning' | 'danger';
export type Ink = Tone | 'text' | 'onPrimary';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };
export const radius = { sm: 12, md: 16, lg: 24, round: 999 };
export const height = { touch: 48, button: 56, row: 64, header: 72 };
export const PANEL_WIDTH = 375;

/** For the few things that a browser draws outside react-native-web, which uses the same faces. */
export const WEB_FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const typeScale = {
  /** Only for a map's small print, and for tabs that have no room for captions. */
  fine: { fontSize: 12, lineHeight: 19 },
  caption: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 18, lineHeight: 25 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700', letterSpacing: -0.6 },
} as const;

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/** Declares a component's styles once for both schemes, and returns the hook that picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(light)),
    dark: StyleSheet.create(describe(dark)),
  };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
