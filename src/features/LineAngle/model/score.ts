import {mean, type TaskOutcome} from '../../../entities/Task/model';

export interface AngleAnswer {
  line: number;
  chosen: number;
  responseMs: number;
}

export function scoreAngles(
  answers: readonly AngleAnswer[],
): TaskOutcome<'angle'> {
  const correct = answers.filter(({line, chosen}) => line === chosen).length;
  return {
    score: (100 * correct) / answers.length,
    metrics: {
      correct,
      items: answers.length,
      meanResponseMs: mean(answers.map(({responseMs}) => responseMs)),
    },
  };
}
