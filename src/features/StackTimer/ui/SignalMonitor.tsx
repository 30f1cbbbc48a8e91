import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTime} from '../../../entities/Solve/model';
import type {PermissionRefusal} from '../../../shared/services';
import {Text} from '../../../shared/ui';
import {useStackTimer} from '../hooks/useStackTimer';
import type {Reading} from '../model';
import {useStyles} from './StackTimer.styles';
import {StatusLine} from './StatusLine';

/** In decibels, because a fiftieth of full scale still decodes well. */
const METER_RANGE_DB = 60;

const percentOf = (peak: number): number =>
  Math.round(100 * Math.max(0, 1 + (20 * Math.log10(peak)) / METER_RANGE_DB));

interface Props {
  onDenied(refusal: PermissionRefusal): void;
}

export function SignalMonitor({onDenied}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [reading, setReading] = useState<Reading>('searching');
  const [level, setLevel] = useState(0);
  useStackTimer({
    onReading(latest, peak) {
      setReading(latest);
      setLevel(percentOf(peak));
    },
    onInput: () => undefined,
    onDenied,
  });
  const isPacket = typeof reading !== 'string';

  return (
    <>
      <Text testID="stack-timer-time" variant="clock" centered>
        {formatTime(isPacket ? reading.timeMs : null)}
      </Text>
      <StatusLine status={isPacket ? 'connected' : reading} />
      <View
        accessible
        role="progressbar"
        aria-label={t('stackTimer.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={level}
        style={styles.meter}>
        <Text variant="caption" tone="muted">
          {t('stackTimer.level')}
        </Text>
        <View style={styles.track}>
          <View style={[styles.level, {width: `${level}%`}]} />
        </View>
      </View>
      <Text tone="muted">
        {t(
          reading === 'notDetected'
            ? 'stackTimer.advice'
            : 'stackTimer.compare',
        )}
      </Text>
    </>
  );
}
