import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSolveActions} from '../../../entities/Solve';
import {isUnstarted, type Solve} from '../../../entities/Solve/model';
import {
  ReconstructionCard,
  SolvePlayer,
  usePlayer,
  useReconstruction,
} from '../../../features/Reconstruction';
import {Button, Notice, Screen} from '../../../shared/ui';
import {NoReconstruction} from './NoReconstruction';
import {ResultCard} from './ResultCard';
import {ScrambleCard} from './ScrambleCard';

export function SolveDetail({solve}: {solve: Solve}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {remove} = useSolveActions();
  const result = useReconstruction(solve, solve.moves ?? '');
  const player = usePlayer(result, solve.timeMs);
  const [isDeleting, setDeleting] = useState(false);
  const hasMoves = result.moves.length > 0;

  const openEditor = (): void =>
    navigation.navigate('ReconstructionEditor', {solveId: solve.id});

  async function deleteSolve(): Promise<void> {
    setDeleting(true);
    if (await remove(solve.id)) {
      navigation.goBack();
    } else {
      setDeleting(false);
    }
  }

  return (
    <Screen
      footer={hasMoves && <SolvePlayer result={result} player={player} />}>
      <ResultCard solve={solve} result={result} />
      {isUnstarted(solve) && <Notice text={t('solveDetail.unstarted')} />}
      {solve.incomplete && (
        <Notice
          tone="warning"
          icon="bluetooth-off"
          text={t('solveDetail.incomplete')}
          testID="solve-incomplete"
        />
      )}
      {solve.startState !== null && (
        <Notice
          tone="warning"
          text={`${t('reconstruction.otherStart')} ${t('solveDetail.notCounted')}`}
          testID="solve-off-scramble"
        />
      )}
      {hasMoves && (
        <ReconstructionCard
          solve={solve}
          result={result}
          player={player}
          onEdit={openEditor}
        />
      )}
      {!hasMoves && !isUnstarted(solve) && (
        <NoReconstruction result={result} onEdit={openEditor} />
      )}
      {solve.scramble !== '' && <ScrambleCard scramble={solve.scramble} />}
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('solveDetail.delete')}
        busy={isDeleting}
        onPress={deleteSolve}
        testID="solve-delete"
      />
    </Screen>
  );
}
