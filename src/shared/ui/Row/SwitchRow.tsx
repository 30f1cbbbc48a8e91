import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Switch} from 'react-native-paper';
import {Row} from './Row';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** The whole row is the switch's target; a screen reader meets only the switch. */
export function SwitchRow({
  title,
  detail,
  value,
  onChange,
  testID,
}: Props): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}>
      <Row title={title} detail={detail}>
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          testID={testID}
        />
      </Row>
    </Pressable>
  );
}
