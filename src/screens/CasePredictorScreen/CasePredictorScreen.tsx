import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MovesField} from '../../entities/Cube';
import {ScrambleForm} from '../../features/CfopTools';
import type {ScreenProps} from '../../shared/navigation';
import {Screen} from '../../shared/ui';
import {Outcome} from './components/Outcome';

export function CasePredictorScreen({
  route: {params},
}: ScreenProps<'CasePredictor'>): ReactElement {
  const {t} = useTranslation();
  const [scramble, setScramble] = useState(params?.scramble ?? '');
  const [crossMoves, setCrossMoves] = useState(params?.crossMoves ?? '');

  return (
    <Screen>
      <ScrambleForm scramble={scramble} onChange={setScramble}>
        <MovesField
          label={t('cfop.crossMoves')}
          hint={t('cfop.crossHint')}
          value={crossMoves}
          onChangeText={setCrossMoves}
        />
      </ScrambleForm>
      <Outcome scramble={scramble} crossMoves={crossMoves} />
    </Screen>
  );
}
