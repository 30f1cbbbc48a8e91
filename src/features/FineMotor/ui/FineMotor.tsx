import {useState, type ReactElement} from 'react';
import type {TaskProps} from '../../../entities/Task/model';
import {scoreMotor, type Try} from '../model';
import {TapRound} from './TapRound';
import {TraceRound} from './TraceRound';

export function FineMotor({onFinish}: TaskProps<'motor'>): ReactElement {
  const [taps, setTaps] = useState<readonly Try[] | null>(null);
  return taps ? (
    <TraceRound onEnd={traces => onFinish(scoreMotor(taps, traces))} />
  ) : (
    <TapRound onEnd={setTaps} />
  );
}
