import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, useTheme, type IconName} from '../../../shared/ui';
import type {TaskName} from '../model';

const ICONS: Record<TaskName, IconName> = {
  tol: 'chess-rook',
  angle: 'angle-acute',
  memory: 'cards-outline',
  motor: 'gesture-tap',
  cubeplan: 'cube-outline',
};

interface Props {
  task: TaskName;
  size: number;
}

export function TaskBadge({task, size}: Props): ReactElement {
  const backgroundColor = useTheme().colors.primarySoft;
  return (
    <View style={{padding: size / 4, borderRadius: size / 4, backgroundColor}}>
      <Icon name={ICONS[task]} size={size / 2} tone="primary" />
    </View>
  );
}
