import {useState, type ReactElement} from 'react';
import {useTimerState} from '../../../entities/Solve';
import type {TimerHandle} from '../../../entities/Solve/model';
import type {PermissionRefusal} from '../../../shared/services';
import {useStackTimer} from '../hooks/useStackTimer';
import {statusOf, StatusLine, type Status} from './StatusLine';

interface Props {
  timer: TimerHandle;
  onDenied(refusal: PermissionRefusal): void;
}

/** Feeds `timer` for as long as it is mounted. */
export function StackTimerInput({timer, onDenied}: Props): ReactElement | null {
  const [status, setStatus] = useState<Status>('searching');
  const phase = useTimerState(timer, state => state.phase);
  useStackTimer({
    onReading: reading => setStatus(statusOf(reading)),
    onInput: timer.send,
    onDenied,
  });

  return phase === 'idle' || status === 'notDetected' ? (
    <StatusLine status={status} />
  ) : null;
}
