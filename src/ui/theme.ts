import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { block: 6, control: 12, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Forms, lists and sheets stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 26, fontWeight: '700' },
  title: { fontSize: 18, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '400' },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  grid: { fontSize: 12, fontWeight: '600' },
  small: { fontSize: 11, fontWeight: '500' },
} as const;

const LIGHT_COLORS = {
  background: '#F2F4F5',
  surface: '#FFFFFF',
  fill: '#E6EAEC',
  faintFill: '#F5F7F8',
  separator: '#DCE1E4',
  outline: '#818C93',
  text: '#14191C',
  secondaryText: '#566168',
  accent: '#08695F',
  accentFill: '#DDF1EE',
  onAccent: '#FFFFFF',
  warning: '#8A4B00',
  warningFill: '#FFF0D6',
  danger: '#B3261E',
  dangerFill: '#FCE8E6',
  inverseSurface: '#22292D',
  inverseText: '#F1F4F5',
  inverseAccent: '#7FE3D4',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0E1113',
    surface: '#1A1E21',
    fill: '#2D3438',
    faintFill: '#21262A',
    separator: '#343C41',
    outline: '#77838A',
    text: '#F1F4F5',
    secondaryText: '#A3AEB5',
    accent: '#5BD3C2',
    accentFill: '#143632',
    onAccent: '#04211D',
    warning: '#FFC46B',
    warningFill: '#3A2A0E',
    danger: '#FF9C94',
    dangerFill: '#431B18',
    inverseSurface: '#E6EAEC',
    inverseText: '#14191C',
    inverseAccent: '#08695F',
  },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
