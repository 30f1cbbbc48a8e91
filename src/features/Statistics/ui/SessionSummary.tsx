import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTime} from '../../../entities/Solve/model';
import {
  CATEGORY_SIZES,
  type Category,
} from '../../../entities/Solve/model/stats';
import {useFormats} from '../../../shared/i18n';
import {Card, Stat, Text} from '../../../shared/ui';
import type {SessionOverview} from '../api/statisticsApi';
import {useStyles} from './SessionSummary.styles';
import {TrendChart} from './TrendChart';

const SHOWN = ['single', 'ao5', 'ao12', 'ao100'] as const;

/** A session's bests, mean and chart. */
export function SessionSummary({
  overview,
}: {
  overview: SessionOverview;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const {bests, totals, trend} = overview;
  const bestOf = (category: Category): number | null =>
    totals.counted < CATEGORY_SIZES[category]
      ? null
      : (bests[category]?.valueMs ?? Infinity);

  return (
    <Card>
      <View style={styles.figures}>
        {SHOWN.map(category => (
          <View key={category} style={styles.figure}>
            <Stat
              testID={`history-best-${category}`}
              label={t(`statistics.best.${category}`)}
              value={formatTime(bestOf(category))}
            />
          </View>
        ))}
        <View style={styles.figure}>
          <Stat
            testID="history-mean"
            label={t('statistics.mean')}
            value={formatTime(totals.meanMs)}
          />
        </View>
        <View style={styles.figure}>
          <Stat
            testID="history-count"
            label={t('statistics.solves')}
            value={formats.number(totals.solves)}
          />
        </View>
      </View>
      {totals.finished < totals.solves && (
        <Text variant="caption" tone="muted" centered>
          {t('statistics.meanOf', {
            finished: totals.finished,
            count: totals.solves,
          })}
        </Text>
      )}
      {trend.single.length > 1 && <TrendChart trend={trend} />}
    </Card>
  );
}
