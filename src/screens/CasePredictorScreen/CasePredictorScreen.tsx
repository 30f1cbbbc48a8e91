import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MovesField} from '../../entities/Cube';
import {CrossColourPicker} from '../../features/CfopTools';
import type {ScreenProps} from '../../shared/navigation';
import {Card, Screen} from '../../shared/ui';
import {Outcome} from './components/Outcome';

export function CasePredictorScreen({
  route: {params},
}: ScreenProps<'CasePredictor'>): ReactElement {
  const {t} = useTranslation();
  const [scramble, setScramble] = useState(params?.scramble ?? '');
  const [crossMoves, setCrossMoves] = useState(params?.crossMoves ?? '');

  return (
    <Screen>
      <Card>
        <MovesField
          label={t('cfop.scramble')}
          hint={t('cfop.scrambleHint')}
          value={scramble}
          onChangeText={setScramble}
        />
        <MovesField
          label={t('cfop.crossMoves')}
          hint={t('cfop.crossHint')}
          value={crossMoves}
          onChangeText={setCrossMoves}
        />
        <CrossColourPicker />
      </Card>
      <Outcome scramble={scramble} crossMoves={crossMoves} />
    </Screen>
  );
}
