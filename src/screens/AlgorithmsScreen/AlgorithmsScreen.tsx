import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPremium} from '../../entities/Account';
import {useCaseProgressQuery} from '../../entities/Algorithm';
import {ALG_SETS, isLocked, type AlgSet} from '../../entities/Algorithm/model';
import {CaseList} from '../../features/AlgorithmLibrary';
import {TrainerRow} from '../../features/Trainer';
import {Card, Loaded, Row, Screen, Segmented} from '../../shared/ui';
import {PremiumSet} from './components/PremiumSet';

const SETS = ALG_SETS.map(value => ({value, label: value.toUpperCase()}));

export function AlgorithmsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useCaseProgressQuery();
  const isPremium = useIsPremium();
  const [set, chooseSet] = useState<AlgSet>('oll');
  const openCase = useCallback(
    (caseId: string) => navigation.navigate('AlgorithmCase', {caseId}),
    [navigation],
  );

  return (
    <Loaded query={query}>
      {progress => (
        <Screen>
          <Card>
            <TrainerRow
              progress={progress}
              onPress={() => navigation.navigate('Trainer')}
            />
            <Row
              icon="plus-outline"
              title={t('titles.CrossSolver')}
              detail={t('cfop.solverSummary')}
              onPress={() => navigation.navigate('CrossSolver')}
              testID="open-cross-solver"
            />
            <Row
              icon="map-marker-path"
              title={t('titles.CasePredictor')}
              detail={t('cfop.predictorSummary')}
              onPress={() => navigation.navigate('CasePredictor')}
              testID="open-case-predictor"
            />
          </Card>
          <Segmented<AlgSet>
            label={t('algorithms.set')}
            options={SETS}
            value={set}
            onChange={chooseSet}
          />
          {isLocked(set, isPremium) ? (
            <PremiumSet />
          ) : (
            <CaseList
              key={set}
              cases={progress.filter(({algCase}) => algCase.set === set)}
              onOpen={openCase}
            />
          )}
        </Screen>
      )}
    </Loaded>
  );
}
