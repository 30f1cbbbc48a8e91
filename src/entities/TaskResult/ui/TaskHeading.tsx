import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, type IconName} from '../../../shared/ui';
import type {TaskName} from '../model';
import {useStyles} from './TaskHeading.styles';

const ICONS: Record<TaskName, IconName> = {
  tol: 'chess-rook',
  angle: 'angle-acute',
  memory: 'cards-outline',
  motor: 'gesture-tap',
  cubeplan: 'cube-outline',
};

interface Props {
  task: TaskName;
  /** Shown at the heading's end. */
  children?: ReactNode;
}

export function TaskHeading({task, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <Icon name={ICONS[task]} tone="primary" />
      </View>
      <View style={styles.words}>
        <Text variant="heading">{t(`task.${task}.name`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`task.${task}.measures`)}
        </Text>
      </View>
      {children}
    </View>
  );
}
