import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NumberKeys, TaskFrame} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {useAngleRun} from '../hooks/useAngleRun';
import {FAN_LINES} from '../model';
import {AngleFigure} from './AngleFigure';

export function LineAngle(props: TaskProps<'angle'>): ReactElement {
  const {t} = useTranslation();
  const {number, item, answer} = useAngleRun(props);
  const total = FAN_LINES.length;
  return (
    <TaskFrame
      progress={number / total}
      position={t('task.progress', {current: number, total})}
      prompt={t('task.angle.question')}>
      <AngleFigure item={item} />
      <NumberKeys count={total} onPick={answer} />
    </TaskFrame>
  );
}
