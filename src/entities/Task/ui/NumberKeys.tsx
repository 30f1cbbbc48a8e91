import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../shared/ui';
import {useStyles} from './NumberKeys.styles';
import {ResponseButton} from './ResponseButton';

interface Props {
  /** The keys run from 1 to this, five to a row. */
  count: number;
  onPick(value: number, at: number): void;
}

export function NumberKeys({count, onPick}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {Array.from({length: count}, (_, index) => index + 1).map(value => (
        <ResponseButton
          key={value}
          testID={`number-${value}`}
          style={styles.key}
          onRespond={at => onPick(value, at)}>
          <Text variant="monoLarge" tone="primary" maxFontSizeMultiplier={1.6}>
            {value}
          </Text>
        </ResponseButton>
      ))}
    </View>
  );
}
