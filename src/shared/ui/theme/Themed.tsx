import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {toPaper} from './paper';
import {darkTheme, lightTheme} from './theme';
import {ThemeContext} from './useTheme';

interface Props {
  choice: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function Themed({choice, children}: Props): ReactElement {
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => toPaper(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
