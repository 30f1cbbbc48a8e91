import {useState} from 'react';
import {useTimeout, useTimeSinceShown} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {
  drawAngleItems,
  scoreAngles,
  type AngleAnswer,
  type AngleItem,
} from '../model';

/** A blank between items, so that a double tap cannot answer the next one. */
const BLANK_MS = 300;

interface AngleRun {
  number: number;
  /** Null during the blank. */
  item: AngleItem | null;
  answer(chosen: number, at: number): void;
}

export function useAngleRun({onFinish}: TaskProps<'angle'>): AngleRun {
  const [items] = useState(() => drawAngleItems(Math.random));
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<AngleAnswer[]>([]);
  const item = answers.length === index ? items[index] : null;
  const sinceShown = useTimeSinceShown(item);

  useTimeout(item === null, BLANK_MS, () =>
    answers.length === items.length
      ? onFinish(scoreAngles(answers))
      : setIndex(index + 1),
  );

  return {
    number: index + 1,
    item,
    answer(chosen, at) {
      if (item) {
        setAnswers([
          ...answers,
          {line: item.line, chosen, responseMs: sinceShown(at)},
        ]);
      }
    },
  };
}
