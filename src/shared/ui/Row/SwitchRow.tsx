import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {Text} from '../Text/Text';
import {Row} from './Row';
import {useStyles} from './Row.styles';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** The label is part of the switch's target; a screen reader meets only the switch. */
function SwitchTarget({
  title,
  value,
  onChange,
  testID,
  children,
}: Props & {children(control: ReactElement): ReactNode}): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}>
      {children(
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          testID={testID}
        />,
      )}
    </Pressable>
  );
}

export function SwitchRow(props: Props): ReactElement {
  return (
    <SwitchTarget {...props}>
      {control => (
        <Row title={props.title} detail={props.detail}>
          {control}
        </Row>
      )}
    </SwitchTarget>
  );
}

/** For a toolbar: the label stands below the switch. */
export function SmallSwitch(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <SwitchTarget {...props}>
      {control => (
        <View style={styles.stacked}>
          {control}
          <Text variant="caption" tone="muted">
            {props.title}
          </Text>
        </View>
      )}
    </SwitchTarget>
  );
}
