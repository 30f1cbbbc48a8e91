import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatMove, formatMoves} from '../../../entities/Cube/model';
import {Text} from '../../../shared/ui';
import {useConnection} from '../hooks/useConnection';
import {useGuidance} from '../hooks/useGuidance';
import type {ScrambleGuide} from '../model';
import {useStyles} from './ScrambleGuidance.styles';
import {Strip} from './Strip';

interface Props {
  guide: ScrambleGuide | null;
  scrambledText: string;
}

export function ScrambleGuidance({guide, scrambledText}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {markSolved} = useConnection();
  const guidance = useGuidance(guide);

  if (!guidance) {
    return (
      <Strip
        tone="primary"
        icon="cube-outline"
        text={t('smartCube.status.connected')}
      />
    );
  }
  if (guidance.stage === 'unsolved') {
    return (
      <Strip
        tone="warning"
        icon="cube-outline"
        text={t('smartCube.guide.unsolved')}
        action={{label: t('smartCube.markSolved'), onPress: markSolved}}
      />
    );
  }
  if (guidance.stage === 'scrambled') {
    return (
      <Strip tone="success" icon="check-circle-outline" text={scrambledText} />
    );
  }

  const {moves, done, total} = guidance;
  if (guidance.stage === 'astray') {
    return (
      <Strip tone="warning" icon="undo">
        <Text role="status" aria-live="polite" variant="caption">
          {t('smartCube.guide.astray')}
        </Text>
        <Text testID="cube-next-moves" variant="monoLarge" tone="warning">
          {formatMoves(moves)}
        </Text>
      </Strip>
    );
  }
  return (
    <Strip tone="primary" icon="cube-outline">
      <Text variant="caption" tone="muted">
        {done === 0
          ? t('smartCube.guide.hold')
          : t('smartCube.guide.progress', {done, total})}
      </Text>
      <Text
        testID="cube-next-moves"
        variant="monoLarge"
        tone="muted"
        numberOfLines={1}>
        <Text variant="monoLarge" tone="primary">
          {formatMove(moves[0])}
        </Text>{' '}
        {formatMoves(moves.slice(1))}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, {width: `${(100 * done) / total}%`}]} />
      </View>
    </Strip>
  );
}
