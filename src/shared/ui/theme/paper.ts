import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {darkTheme, lightTheme, type Theme} from './theme';

export function toPaper({dark, colors, fonts}: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const inverse = (dark ? lightTheme : darkTheme).colors;
  const {surface} = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: {fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0},
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primarySoft,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primarySoft,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
