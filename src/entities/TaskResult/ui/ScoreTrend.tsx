import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../shared/i18n';
import {LineChart} from '../../../shared/ui/LineChart';
import type {TaskResult} from '../model';

interface Props {
  /** Oldest first, and at least one. */
  results: readonly TaskResult[];
  height: number;
}

/** Runs are evenly spaced, so that several on one day stay apart. */
export function ScoreTrend({results, height}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const format = (value: number): string => formats.number(value);
  const points = results.map(({score}, index) => ({x: index, y: score}));
  return (
    <LineChart
      testID="score-trend"
      label={t('performance.trendLabel', {
        count: points.length,
        score: format(points[points.length - 1].y),
      })}
      height={height}
      series={[{label: t('task.score'), points}]}
      xAxis={{format: index => formats.date(results[index].createdAt)}}
      yAxis={{format, min: 0, max: 100}}
    />
  );
}
