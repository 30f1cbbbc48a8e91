import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MovesField} from '../../entities/Cube';
import {parseMoves} from '../../entities/Cube/model';
import {
  CrossColourPicker,
  CrossSolutions,
  useCrossColour,
} from '../../features/CfopTools';
import type {ScreenProps} from '../../shared/navigation';
import {Card, EmptyState, Screen} from '../../shared/ui';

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
      <Card>
        <MovesField
          label={t('cfop.scramble')}
          hint={t('cfop.scrambleHint')}
          value={scramble}
          onChangeText={setScramble}
        />
        <CrossColourPicker />
      </Card>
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
