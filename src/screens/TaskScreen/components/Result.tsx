import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ScoreTrend,
  useFigureText,
  useTaskHistory,
} from '../../../entities/TaskResult';
import {figuresOf} from '../../../entities/TaskResult/model';
import {useFormats} from '../../../shared/i18n';
import {Button, Card, Notice, Row, Screen, Text} from '../../../shared/ui';
import type {Finished} from '../hooks/useTaskRun';
import {useStyles} from '../styles';

interface Props extends Omit<Finished, 'name'> {
  onSave(): void;
  onAgain(): void;
  onDone(): void;
}

export function Result({
  result,
  status,
  onSave,
  onAgain,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const figureText = useFigureText();
  const history = useTaskHistory().data?.results ?? [];
  const results = history.filter(({task}) => task === result.task);

  const footer = (
    <View style={styles.actions}>
      <Button
        kind="tonal"
        testID="task-again"
        label={t('task.again')}
        style={styles.grow}
        disabled={status !== 'saved'}
        onPress={onAgain}
      />
      <Button
        testID="task-done"
        label={t('common.done')}
        style={styles.grow}
        disabled={status !== 'saved'}
        onPress={onDone}
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      {status === 'failed' && (
        <Notice
          tone="danger"
          text={t('task.saveFailed')}
          action={{label: t('task.saveAgain'), onPress: onSave}}
        />
      )}
      <Card>
        <View accessible>
          <Text variant="label" tone="muted" centered>
            {t('task.score')}
          </Text>
          <Text
            variant="clock"
            centered
            testID="task-score"
            style={styles.score}>
            {formats.number(result.score)}
          </Text>
          <Text variant="caption" tone="muted" centered>
            {t('task.outOf100')}
          </Text>
        </View>
        <View>
          {figuresOf(result).map(figure => (
            <View key={figure.metric} accessible style={styles.figure}>
              <Row title={t(`task.metrics.${figure.metric}`)}>
                <Text variant="mono" testID={`metric-${figure.metric}`}>
                  {figureText(figure)}
                </Text>
              </Row>
            </View>
          ))}
        </View>
      </Card>
      {results.length > 0 && (
        <Card title={t('performance.trend')}>
          <ScoreTrend results={results} height={140} />
        </Card>
      )}
    </Screen>
  );
}
