import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme, type Theme} from './theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook whose styles are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(define(theme));
    built.set(theme, styles);
    return styles;
  };
}
