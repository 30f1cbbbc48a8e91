import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TaskBadge} from '../../../entities/TaskResult';
import type {TaskName} from '../../../entities/TaskResult/model';
import {Button, Card, Notice, Screen, Text} from '../../../shared/ui';
import {useStyles} from '../styles';

const STEPS = ['first', 'second', 'third'] as const;

interface Props {
  task: TaskName;
  interrupted: boolean;
  onStart(): void;
}

export function Instructions({
  task,
  interrupted,
  onStart,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      footer={
        <Button testID="task-start" label={t('task.start')} onPress={onStart} />
      }>
      {interrupted && <Notice tone="warning" text={t('task.interrupted')} />}
      <View style={styles.emblem}>
        <TaskBadge task={task} size={88} />
        <Text variant="title" centered>
          {t(`task.${task}.measures`)}
        </Text>
      </View>
      <Card title={t('task.howItWorks')}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text variant="heading" tone="muted" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.grow}>{t(`task.${task}.steps.${step}`)}</Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" tone="muted" centered>
        {t('task.leavingSavesNothing')}
      </Text>
    </Screen>
  );
}
