import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../Button/Button';
import {Icon, type IconName} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {useStyles} from './EmptyState.styles';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} tone="primary" />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {action && <Button kind="tonal" {...action} />}
    </View>
  );
}
