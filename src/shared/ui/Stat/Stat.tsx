import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text/Text';
import {useStyles} from './Stat.styles';

interface Props {
  label: string;
  value: string;
  /** Set on the value. */
  testID?: string;
}

export function Stat({label, value, testID}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <Text variant="caption" tone="muted" centered>
        {label}
      </Text>
      <Text variant="monoLarge" centered testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** Stats side by side, wrapping when they do not fit. */
export function StatRow({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}
