import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, type IconName} from '../../../shared/ui';
import {useStyles} from '../styles';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Low enough that the field below stays above a small phone's keyboard. */
export function StepIntro({icon, title, message}: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.badge}>
          <Icon name={icon} tone="primary" />
        </View>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="muted">{message}</Text>
    </>
  );
}
