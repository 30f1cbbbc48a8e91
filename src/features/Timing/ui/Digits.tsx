import {useEffect, useReducer, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSettings} from '../../../entities/Settings';
import type {TimerState} from '../../../entities/Solve/model';
import {Text, type Tone} from '../../../shared/ui';
import {clockFace} from '../model';

interface Props {
  state: TimerState;
  idleText: string;
  tone: Tone;
  /** How much of the window's width is not the pad's. */
  widthTaken: number;
}

/** The most that a character is wide, as a share of the font's size. */
const ADVANCE = 0.6;
/** Sized for 59.99 at least, so that the digits keep their size as they run. */
const LEAST_CHARACTERS = 5;
const MARGINS = 72;

/** The only part of the app that renders while the clock runs. */
export function Digits({
  state,
  idleText,
  tone,
  widthTaken,
}: Props): ReactElement {
  const {hideTime} = useSettings();
  const {width, height} = useWindowDimensions();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const {text, changesInMs} = clockFace(state, performance.now(), {
    idleText,
    hideTime,
  });

  useEffect(() => {
    const timeout =
      changesInMs < Infinity ? setTimeout(redraw, changesInMs) : undefined;
    return () => clearTimeout(timeout);
  });

  const fontSize = Math.min(
    (width - widthTaken - MARGINS) /
      ADVANCE /
      Math.max(text.length, LEAST_CHARACTERS),
    state.phase === 'idle' ? Math.max(56, (height - 360) / 5) : height * 0.4,
  );
  return (
    <Text
      testID="timer-display"
      variant="clock"
      tone={tone}
      allowFontScaling={false}
      style={{fontSize, lineHeight: fontSize * 1.15}}>
      {text}
    </Text>
  );
}
