import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {CubeNet, CubeView} from '../../../entities/Cube';
import type {Cube} from '../../../entities/Cube/model';
import {Card, Text} from '../../../shared/ui';
import {usePhaseWords} from '../hooks/usePhaseWords';
import type {Reconstruction} from '../model';
import {formatTps} from '../model/review/figures';
import {useStyles} from './LivePreview.styles';
import {PhaseCounts} from './PhaseCounts';

interface Props {
  result: Reconstruction;
  cube: Cube;
}

/** Below this, the pictures shrink to leave room for the text and the keypad. */
const ROOMY_HEIGHT = 720;

/** What the moves typed so far come to. */
export function LivePreview({result, cube}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const words = usePhaseWords();
  const size = useWindowDimensions().height < ROOMY_HEIGHT ? 68 : 104;
  const {phases, solved, stm} = result;
  const reached = phases?.[phases.length - 1];
  const progress = reached
    ? words.both(reached)
    : t('reconstruction.notSolved');

  return (
    <Card style={styles.preview}>
      <View style={styles.row}>
        <CubeView cube={cube} width={size} />
        <View aria-hidden>
          <CubeNet cube={cube} width={size} />
        </View>
        <View
          accessible
          role="status"
          aria-live="polite"
          style={styles.figures}>
          <Text variant="monoLarge" testID="editor-count">
            {stm} STM
          </Text>
          <Text
            variant="caption"
            tone={solved ? 'success' : 'muted'}
            style={styles.status}
            testID="editor-status">
            {solved
              ? `${t('reconstruction.solved')} · ${formatTps(result.tps)} TPS`
              : progress}
          </Text>
        </View>
      </View>
      {phases === null ? (
        <Text variant="caption" tone="muted" centered>
          {t('reconstruction.notCfop')}
        </Text>
      ) : (
        <PhaseCounts result={result} />
      )}
    </Card>
  );
}
