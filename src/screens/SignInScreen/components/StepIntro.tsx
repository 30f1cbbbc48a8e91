import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, type IconName} from '../../../shared/ui';
import {useStyles} from '../styles';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({icon, title, message}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} tone="primary" />
      </View>
      <Text role="heading" variant="title" centered style={styles.words}>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.words}>
        {message}
      </Text>
    </View>
  );
}
