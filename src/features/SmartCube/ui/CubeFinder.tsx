import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Notice, Row} from '../../../shared/ui';
import {useConnection} from '../hooks/useConnection';
import {useCubeScan} from '../hooks/useCubeScan';
import {ProblemNotice} from './ProblemNotice';

export function CubeFinder({isFirst}: {isFirst: boolean}): ReactElement {
  const {t} = useTranslation();
  const {connect} = useConnection();
  const {phase, cubes, problem, start} = useCubeScan();
  const isFruitless = phase === 'ended' && !problem && cubes.length === 0;
  const label = phase === 'unstarted' && !isFirst ? 'another' : phase;

  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {isFruitless && <Notice text={t('smartCube.scan.nothing')} />}
      <Button
        testID="cube-scan"
        kind={isFirst ? 'filled' : 'tonal'}
        icon="bluetooth"
        label={t(`smartCube.scan.${label}`)}
        busy={phase === 'scanning'}
        onPress={start}
      />
      {cubes.length > 0 && (
        <View>
          {cubes.map(cube => (
            <Row
              key={cube.id}
              icon="cube-outline"
              title={cube.name}
              detail={t('smartCube.scan.tapToPair')}
              onPress={() => connect(cube)}
            />
          ))}
        </View>
      )}
    </>
  );
}
