import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';
import {useStyles} from './Row.styles';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown at the row's end. */
  children?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?(): void;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  children,
  onPress,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress} testID={testID}>
      {content}
      <Icon name="chevron-right" />
    </Tappable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}
