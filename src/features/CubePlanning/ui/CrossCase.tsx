import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {CubeNet, ScrambleText} from '../../../entities/Cube';
import {Card, Text} from '../../../shared/ui';
import {useStyles} from './CubePlanning.styles';

interface Props {
  scramble: string;
  withMoves?: boolean;
}

export function CrossCase({scramble, withMoves}: Props): ReactElement {
  const {t} = useTranslation();
  const isShort = useWindowDimensions().height < 720;
  return (
    <Card style={useStyles().stage}>
      {withMoves && (
        <>
          <Text variant="caption" tone="muted" centered>
            {t('task.cubeplan.grip')}
          </Text>
          <ScrambleText testID="task-scramble" scramble={scramble} />
        </>
      )}
      <CubeNet scramble={scramble} width={isShort ? 160 : 256} />
    </Card>
  );
}
