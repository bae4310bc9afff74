import { DefaultTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin has no entry for the themes, and would bundle all of Paper to get this one.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

import { colors } from './tokens';

export const paperTheme: typeof MD3LightTheme = {
  ...MD3LightTheme,
  roundness: 1,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.textOnFill,
    secondary: colors.secondary,
    background: colors.ground,
    surface: colors.ground,
    surfaceVariant: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.outline,
    notification: colors.red,
  },
};
