import {useMemo, type ReactElement} from 'react';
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
  const {language, number: format} = useFormats();
  // In digits, since two dates with month names do not fit in every language.
  const dates = useMemo(() => new Intl.DateTimeFormat(language), [language]);
  const last = results.length - 1;
  const points = results.map(({score}, index) => ({x: index, y: score}));
  return (
    <LineChart
      testID="score-trend"
      label={t('performance.trendLabel', {
        count: points.length,
        score: format(results[last].score),
      })}
      height={height}
      series={[{label: t('task.score'), points}]}
      xAxis={{
        format: index => dates.format(results[index].createdAt),
        steps: [Math.max(1, last)],
      }}
      yAxis={{format, min: 0, max: 100}}
    />
  );
}
