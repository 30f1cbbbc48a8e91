import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Solve} from '../../../entities/Solve/model';
import {Button, Card, IconButton, Notice, Text} from '../../../shared/ui';
import {useShareSolve} from '../hooks/useShareSolve';
import type {Reconstruction} from '../model';
import {phaseLines} from '../model/review/breakdown';
import type {Player} from '../model/review/player';
import {PhaseBar} from './PhaseBar';
import {PhaseRow} from './PhaseRow';
import {PlayedMoves} from './PlayedMoves';
import {useStyles} from './ReconstructionCard.styles';
import {SplitsDialog} from './SplitsDialog';

interface Props {
  solve: Solve;
  result: Reconstruction;
  player: Player;
  onEdit(): void;
}

export function ReconstructionCard({
  solve,
  result,
  player,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const share = useShareSolve(solve, result);
  const [isTypingSplits, setTypingSplits] = useState(false);
  const {timeSource} = result;
  const lines = phaseLines(result);
  const longestMs = Math.max(...lines.map(line => line.durationMs));
  const hasSplits = lines.filter(line => line.stmCount > 0).length > 1;

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('reconstruction.title')}
        </Text>
        <IconButton
          icon="share-variant-outline"
          tone="primary"
          label={t('reconstruction.share')}
          onPress={share}
        />
        <IconButton
          icon="pencil-outline"
          tone="primary"
          label={t('reconstruction.edit')}
          onPress={onEdit}
          testID="edit-reconstruction"
        />
      </View>
      {!result.solved && !solve.incomplete && (
        <Notice tone="warning" text={t('reconstruction.unsolved')} />
      )}
      {result.phases === null && <Notice text={t('reconstruction.notCfop')} />}
      {lines.length === 0 ? (
        <PlayedMoves moves={result.moves} firstMove={0} player={player} />
      ) : (
        <PhaseBar
          lines={lines}
          timeSource={timeSource}
          onPress={line => player.seek(line.firstMove)}
        />
      )}
      {hasSplits && timeSource !== 'measured' && (
        <View style={styles.timeSource}>
          <Text variant="caption" tone="muted" style={styles.note}>
            {t(`reconstruction.timeSources.${timeSource}`)}
          </Text>
          <Button
            kind="plain"
            label={t(`reconstruction.splits.open.${timeSource}`)}
            onPress={() => setTypingSplits(true)}
            testID="edit-splits"
          />
        </View>
      )}
      {lines.map(line => (
        <PhaseRow
          key={line.name}
          line={line}
          longestMs={longestMs}
          timeSource={timeSource}
          player={player}
        />
      ))}
      {hasSplits && isTypingSplits && (
        <SplitsDialog
          solve={solve}
          result={result}
          onClose={() => setTypingSplits(false)}
        />
      )}
    </Card>
  );
}
