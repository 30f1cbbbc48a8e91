import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useTimerState} from '../../../entities/Solve';
import {formatResult, type TimerHandle} from '../../../entities/Solve/model';
import {
  AttemptNotices,
  TimerPad,
  type Attempts,
} from '../../../features/Timing';
import {useBarClearance} from '../../../shared/ui';
import {useShape} from '../hooks/useShape';
import {SIDE_WIDTH, useStyles} from '../styles';
import {DeviceInput} from './DeviceInput';
import {InputBar} from './InputBar';
import {ResultCard} from './ResultCard';

interface Props {
  timer: TimerHandle;
  attempts: Attempts;
  scramble: string | null;
  scrambleCard: ReactNode;
  /** Shown beside the last time. */
  figures: ReactNode;
  notice?: ReactNode;
  /** One more button in the bar of inputs. */
  tool?: ReactNode;
  lockedBecause?: string;
}

/**
 * During an attempt the pad has the whole screen. The rest is hidden, not
 * removed, so that a device stays connected and the result shows at once.
 */
export function TimerLayout({
  timer,
  attempts,
  scramble,
  scrambleCard,
  figures,
  notice,
  tool,
  lockedBecause,
}: Props): ReactElement {
  const styles = useStyles();
  const clearance = useBarClearance();
  const {landscape} = useShape();
  const busy = useTimerState(timer, ({phase}) => phase !== 'idle');
  const {last, failed} = attempts;
  const sideBySide = landscape && !busy;

  return (
    <View style={[styles.screen, !busy && clearance]}>
      <View
        style={[
          styles.fill,
          !busy && styles.margins,
          sideBySide && styles.besideSide,
        ]}>
        <ScrollView
          tabIndex={0}
          style={[styles.section, busy && styles.hidden]}>
          {scrambleCard}
        </ScrollView>
        <View style={busy && styles.overPad}>
          <DeviceInput timer={timer} scramble={scramble} />
        </View>
        <TimerPad
          timer={timer}
          idleText={last ? formatResult(last) : undefined}
          lockedBecause={lockedBecause}
          widthTaken={sideBySide ? SIDE_WIDTH : 0}
        />
        <ScrollView
          style={[
            styles.section,
            landscape ? styles.side : styles.below,
            busy && styles.hidden,
          ]}
          contentContainerStyle={styles.stack}>
          <AttemptNotices attempts={attempts} />
          {notice}
          <ResultCard last={last} editable={failed.length === 0}>
            {figures}
          </ResultCard>
          <InputBar>{tool}</InputBar>
        </ScrollView>
      </View>
    </View>
  );
}
