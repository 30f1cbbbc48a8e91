import type {Theme as NavigationTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../../shared/ui';

interface NavigationLook {
  theme: NavigationTheme;
  header: {
    headerShadowVisible: boolean;
    headerTitleStyle: {fontFamily: string; fontSize: number};
    headerStyle: {backgroundColor: string};
  };
}

/** The app's theme, as the stack and the tabs take it. */
export function useNavigationLook(): NavigationLook {
  const appTheme = useTheme();
  return useMemo(() => {
    const {dark, colors, fonts, typography} = appTheme;
    const face = (fontFamily: string): NavigationTheme['fonts']['bold'] => ({
      fontFamily,
      fontWeight: 'normal',
    });
    return {
      theme: {
        dark,
        colors: {
          primary: colors.primary,
          background: colors.background,
          card: colors.surface,
          text: colors.text,
          border: colors.border,
          notification: colors.danger,
        },
        fonts: {
          regular: face(fonts.regular),
          medium: face(fonts.medium),
          bold: face(fonts.bold),
          heavy: face(fonts.bold),
        },
      },
      header: {
        headerShadowVisible: false,
        headerTitleStyle: {
          fontFamily: fonts.bold,
          fontSize: typography.title.fontSize,
        },
        headerStyle: {backgroundColor: colors.background},
      },
    };
  }, [appTheme]);
}
