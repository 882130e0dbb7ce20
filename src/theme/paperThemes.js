import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK, LIGHT} from './colors';

const themeOf = (base, colors) => ({
  ...base,
  palette: colors,
  colors: {
    ...base.colors,
    ...colors,
    primary: colors.action,
    onPrimary: colors.onAction,
    primaryContainer: colors.action,
    onPrimaryContainer: colors.onAction,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    error: colors.high,
  },
});

export const PAPER_THEMES = {
  light: themeOf(MD3LightTheme, LIGHT),
  dark: themeOf(MD3DarkTheme, DARK),
};
