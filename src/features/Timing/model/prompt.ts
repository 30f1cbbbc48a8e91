import type {TimerRules, TimerState} from '../../../entities/Solve/model';

export type Prompt =
  | 'tapToInspect'
  | 'holdToStart'
  | 'keepHolding'
  | 'release'
  | 'startDevice'
  | 'turnToStart'
  | 'scrambleThenTurn';

/** What the cuber should do next. Nothing is said during a solve. */
export function promptFor(state: TimerState, rules: TimerRules): Prompt | null {
  if (state.phase === 'running') {
    return null;
  }
  if (state.touch === 'holding' || state.touch === 'armed') {
    return state.touch === 'armed' ? 'release' : 'keepHolding';
  }
  if (state.phase === 'idle' && rules.inspection) {
    return 'tapToInspect';
  }
  if (rules.source === 'smartcube') {
    return state.phase === 'idle' ? 'scrambleThenTurn' : 'turnToStart';
  }
  return rules.source === 'stackmat' ? 'startDevice' : 'holdToStart';
}
