import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Screen} from '../../../shared/ui';
import {useStyles} from '../styles';

interface Props {
  keypad: ReactNode;
  children: ReactNode;
}

/** The keypad goes below the content, or beside it on a phone held sideways. */
export function KeypadLayout({keypad, children}: Props): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const isSideways = width > height * 1.5;
  return (
    <Screen footer={isSideways ? undefined : keypad}>
      <View style={styles.columns}>
        <View style={styles.column}>{children}</View>
        {isSideways && <View style={styles.sideKeypad}>{keypad}</View>}
      </View>
    </Screen>
  );
}
