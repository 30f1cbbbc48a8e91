import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../../../entities/Solve/model';
import type {Trend} from '../../../entities/Solve/model/stats';
import {useFormats} from '../../../shared/i18n';
import {LineChart} from '../../../shared/ui/LineChart';

const HEIGHT = 156;
const SECOND_STEPS = [0.1, 0.2, 0.5, 1, 2, 3, 5, 10, 15, 20, 30];
const MINUTE_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 360, 720];
const TIME_STEPS = [
  ...SECOND_STEPS.map(seconds => seconds * 1000),
  ...MINUTE_STEPS.map(minutes => minutes * 60000),
];

const tickLabel = (ms: number): string => formatTime(ms).replace(/\.00$/, '');

/** A timer left running goes off the top, and does not flatten the rest. */
function topOf({single, ao12}: Trend): number {
  const slowest = (points: Trend['single']): number =>
    points.reduce((most, {y}) => Math.max(most, y), 0);
  return Math.min(slowest(single), 1.5 * slowest(ao12) || Infinity);
}

export function TrendChart({trend}: {trend: Trend}): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const chart = useMemo(
    () => ({
      series: [
        {label: t('statistics.time'), points: trend.single, quiet: true},
        {label: t('statistics.categories.ao12'), points: trend.ao12},
      ],
      xAxis: {format: formats.number},
      yAxis: {format: tickLabel, steps: TIME_STEPS, max: topOf(trend)},
    }),
    [trend, formats, t],
  );
  return (
    <LineChart
      testID="history-chart"
      label={t('statistics.chart')}
      height={HEIGHT}
      {...chart}
    />
  );
}
