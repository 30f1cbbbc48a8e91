import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTimerState} from '../../../entities/Solve';
import {
  formatTime,
  type InspectionStage,
  type TimerHandle,
  type TimerState,
} from '../../../entities/Solve/model';
import {
  Button,
  Text,
  TouchSurface,
  type Tone,
  type Touches,
} from '../../../shared/ui';
import {useTimerFeedback} from '../hooks/useTimerFeedback';
import {useTimerFocus} from '../hooks/useTimerFocus';
import {useTimerKeys} from '../hooks/useTimerKeys';
import {promptFor} from '../model';
import {Digits} from './Digits';
import {StopShield} from './StopShield';
import {useStyles} from './TimerPad.styles';

interface Props {
  timer: TimerHandle;
  /** What the digits show between attempts. */
  idleText?: string;
  /** Shown in place of the prompt while the timer is locked. */
  lockedBecause?: string;
  /** How much of the window's width is not the pad's. */
  widthTaken?: number;
  style?: StyleProp<ViewStyle>;
}

const STAGE_TONES: Record<InspectionStage, Tone> = {
  early: 'text',
  eight: 'warning',
  twelve: 'warning',
  plus2: 'danger',
  dnf: 'danger',
};

function toneOf({phase, touch, stage}: TimerState): Tone {
  if (touch === 'holding' || touch === 'armed') {
    return touch === 'armed' ? 'success' : 'danger';
  }
  return phase === 'inspecting' ? STAGE_TONES[stage] : 'text';
}

/** The digits and the surface that works them. It saves nothing. */
export function TimerPad({
  timer,
  idleText = formatTime(0),
  lockedBecause,
  widthTaken = 0,
  style,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = useTimerState(timer, whole => whole);
  const rules = timer.getRules();
  const {phase, stage, touch} = state;
  const locked = phase === 'idle' && lockedBecause !== undefined;

  useTimerFeedback(timer);
  useTimerFocus(timer, phase !== 'idle');
  useTimerKeys(timer);

  const touches: Touches = {
    onDown: ({timestamp}) => timer.send({type: 'press', at: timestamp}),
    onUp: ({timestamp}) => timer.send({type: 'release', at: timestamp}),
    onCancel: () => timer.send({type: 'touchCancelled'}),
  };
  const activate = (): void =>
    timer.send({type: 'activate', at: performance.now()});
  const label = locked
    ? lockedBecause
    : t(`timer.pad.${phase}`, {time: idleText});
  const prompt = promptFor(state, rules);
  const call =
    phase === 'inspecting' && (stage === 'eight' || stage === 'twelve');
  const canCancel =
    phase === 'inspecting' ||
    (phase === 'running' && rules.source === 'stackmat');

  return (
    <View style={[styles.frame, style]}>
      <TouchSurface
        {...touches}
        testID="timer-pad"
        accessible
        role="button"
        tabIndex={0}
        aria-label={label}
        accessibilityActions={[{name: 'activate', label}]}
        onAccessibilityAction={activate}
        onAccessibilityTap={activate}
        style={[
          styles.pad,
          phase === 'idle' && styles.rounded,
          touch !== 'none' && touch !== 'spent' && styles[touch],
        ]}>
        <View style={styles.face}>
          {phase !== 'idle' && (
            <Text variant="headline" tone="warning" style={styles.call}>
              {call && t(`timer.calls.${stage}`)}
            </Text>
          )}
          <Digits
            state={state}
            idleText={idleText}
            tone={toneOf(state)}
            widthTaken={widthTaken}
          />
          <Text
            variant={touch === 'armed' ? 'heading' : 'body'}
            tone={touch === 'armed' ? 'success' : 'muted'}
            centered
            maxFontSizeMultiplier={1.5}
            style={styles.prompt}>
            {locked ? lockedBecause : prompt && t(`timer.prompts.${prompt}`)}
          </Text>
        </View>
      </TouchSurface>
      {canCancel && (
        <Button
          kind="plain"
          icon="close"
          label={t('common.cancel')}
          style={[styles.cancel, {top: insets.top}]}
          onPress={() => timer.send({type: 'cancel', at: performance.now()})}
        />
      )}
      <StopShield state={state} touches={touches} />
    </View>
  );
}
