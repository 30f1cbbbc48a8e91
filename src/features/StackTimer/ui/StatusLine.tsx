import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, type IconName, type Tone} from '../../../shared/ui';
import type {Reading} from '../model';
import {useStyles} from './StackTimer.styles';

const LOOKS = {
  searching: {icon: 'audio-input-stereo-minijack', tone: 'muted'},
  notDetected: {icon: 'power-plug-off-outline', tone: 'warning'},
  connected: {icon: 'check-circle-outline', tone: 'success'},
  needsReset: {icon: 'restore', tone: 'muted'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

export type Status = keyof typeof LOOKS;

export function statusOf(reading: Reading): Status {
  if (typeof reading === 'string') {
    return reading;
  }
  return reading.timeMs === 0 ? 'connected' : 'needsReset';
}

export function StatusLine({status}: {status: Status}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {icon, tone} = LOOKS[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={20} tone={tone} />
      <Text
        testID="stack-timer-status"
        role="status"
        aria-live="polite"
        variant="label"
        tone={tone}
        style={styles.statusText}>
        {t(`stackTimer.status.${status}`)}
      </Text>
    </View>
  );
}
