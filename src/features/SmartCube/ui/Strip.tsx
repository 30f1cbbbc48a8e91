import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, Icon, Text, useTheme} from '../../../shared/ui';
import type {ButtonProps, IconName} from '../../../shared/ui';
import {useStyles} from './Strip.styles';

interface Props {
  tone: 'primary' | 'success' | 'warning';
  icon: IconName;
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** The cube's line on a timer. Its states share a height, so nothing jumps. */
export function Strip({
  tone,
  icon,
  text,
  action,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View
      testID="cube-strip"
      style={[styles.strip, {backgroundColor: colors[`${tone}Soft`]}]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.body}>
        {children ?? (
          <Text role="status" aria-live="polite" variant="label">
            {text}
          </Text>
        )}
      </View>
      {action && <Button kind="plain" style={styles.action} {...action} />}
    </View>
  );
}
