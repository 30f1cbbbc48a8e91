import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ScoreTrend,
  TaskBadge,
  useFigureText,
} from '../../../entities/TaskResult';
import {
  figuresOf,
  FREE_HISTORY_DAYS,
  type TaskName,
  type TaskResult,
} from '../../../entities/TaskResult/model';
import {useFormats} from '../../../shared/i18n';
import {Card, Icon, Tappable, Text} from '../../../shared/ui';
import {useStyles} from '../styles';

function LastResult({result}: {result: TaskResult}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const figureText = useFigureText();
  const [figure] = figuresOf(result);
  return (
    <View style={styles.last}>
      <View>
        <Text variant="caption" tone="muted">
          {t('performance.lastScore')}
        </Text>
        <Text variant="clock" testID="last-score">
          {formats.number(result.score)}
        </Text>
      </View>
      <View style={styles.lastDetail}>
        {figure && (
          <Text variant="caption" style={styles.atEnd}>
            {`${t(`task.metrics.${figure.metric}`)}: ${figureText(figure)}`}
          </Text>
        )}
        <Text variant="caption" tone="muted" style={styles.atEnd}>
          {formats.date(result.createdAt)}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  task: TaskName;
  results: readonly TaskResult[];
  hasHidden: boolean;
  onPress(): void;
}

export function TaskCard({
  task,
  results,
  hasHidden,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Tappable testID={`task-card-${task}`} onPress={onPress}>
      <Card>
        <View style={styles.heading}>
          <TaskBadge task={task} size={48} />
          <View style={styles.words}>
            <Text variant="heading">{t(`task.${task}.name`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`task.${task}.measures`)}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </View>
        {results.length > 0 ? (
          <>
            <LastResult result={results[results.length - 1]} />
            <ScoreTrend results={results} height={96} />
          </>
        ) : (
          <Text tone="muted">
            {hasHidden
              ? t('performance.noRecentResults', {days: FREE_HISTORY_DAYS})
              : t('performance.noResults')}
          </Text>
        )}
      </Card>
    </Tappable>
  );
}
