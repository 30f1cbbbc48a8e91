import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../Button/Button';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Icon, type IconName} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {useTheme} from '../theme';
import {useStyles} from './Notice.styles';

const ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: ButtonProps;
  testID?: string;
}

/** A line that stays until its cause is gone. */
export function Notice({
  text,
  tone = 'primary',
  icon,
  action,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(text);
  return (
    <View
      testID={testID}
      style={[styles.notice, {backgroundColor: colors[`${tone}Soft`]}]}>
      <View style={styles.message}>
        <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
        <Text role="status" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}
