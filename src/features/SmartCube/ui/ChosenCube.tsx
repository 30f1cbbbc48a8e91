import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button, Row, useTheme} from '../../../shared/ui';
import {useConnection, useCubeStatus} from '../hooks/useConnection';
import {useCubeConnected} from '../hooks/useCubeConnected';
import type {CubeProblem, KnownCube} from '../model';
import {Battery} from './Battery';
import {CubeFinder} from './CubeFinder';
import {LiveState} from './LiveState';
import {MacForm} from './MacForm';
import {ProblemNotice} from './ProblemNotice';

const WORTH_RETRYING: readonly CubeProblem[] = [
  'denied',
  'blocked',
  'smallPackets',
];

export function ChosenCube({device}: {device: KnownCube}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {connect, forget} = useConnection();
  const isConnected = useCubeConnected();
  const problem = useCubeStatus('problem');
  const trying = problem ? 'failed' : 'connecting';
  const status = isConnected ? 'connected' : trying;

  return (
    <>
      <Row
        testID="cube-status"
        icon={problem ? 'bluetooth-off' : 'bluetooth-connect'}
        title={device.name}
        detail={t(`smartCube.status.${status}`)}>
        {status === 'connecting' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Battery />
        )}
      </Row>
      {isConnected && <LiveState />}
      {problem && <ProblemNotice problem={problem} />}
      {problem && WORTH_RETRYING.includes(problem) && (
        <Button label={t('common.retry')} onPress={() => connect(device)} />
      )}
      <MacForm
        isShown={problem === 'needsMac'}
        onSubmit={mac => connect({...device, macs: [mac]})}
      />
      {problem === 'unreachable' && <CubeFinder isFirst={false} />}
      <Button kind="plain" label={t('smartCube.forget')} onPress={forget} />
    </>
  );
}
