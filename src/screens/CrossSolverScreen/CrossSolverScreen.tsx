import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseMoves} from '../../entities/Cube/model';
import {
  CrossSolutions,
  ScrambleForm,
  useCrossColour,
} from '../../features/CfopTools';
import type {ScreenProps} from '../../shared/navigation';
import {EmptyState, Screen} from '../../shared/ui';

export function CrossSolverScreen({
  navigation,
  route,
}: ScreenProps<'CrossSolver'>): ReactElement {
  const {t} = useTranslation();
  const [scramble, setScramble] = useState(route.params?.scramble ?? '');
  const parsed = useMemo(() => parseMoves(scramble), [scramble]);
  const [colour] = useCrossColour();

  return (
    <Screen>
      <ScrambleForm scramble={scramble} onChange={setScramble} />
      {parsed.ok && parsed.moves.length > 0 ? (
        colour && (
          <CrossSolutions
            scramble={parsed.moves}
            colour={colour}
            onChoose={crossMoves =>
              navigation.navigate('CasePredictor', {scramble, crossMoves})
            }
          />
        )
      ) : (
        <EmptyState
          icon="plus-outline"
          title={t('cfop.enterScramble')}
          message={t('cfop.solverEmpty')}
        />
      )}
    </Screen>
  );
}
