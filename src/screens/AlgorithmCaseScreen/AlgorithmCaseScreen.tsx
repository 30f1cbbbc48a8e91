import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CaseDiagram, useCaseProgressQuery} from '../../entities/Algorithm';
import {caseName} from '../../entities/Algorithm/model';
import {
  AlgChoices,
  OwnAlgForm,
  StatusPicker,
} from '../../features/AlgorithmLibrary';
import {ReviewStatus} from '../../features/Trainer';
import type {ScreenProps} from '../../shared/navigation';
import {Card, Loaded, Screen, Text} from '../../shared/ui';
import {useStyles} from './styles';

export function AlgorithmCaseScreen({
  navigation,
  route,
}: ScreenProps<'AlgorithmCase'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useCaseProgressQuery();
  const data = query.data?.find(
    ({algCase}) => algCase.id === route.params.caseId,
  );
  const title = data ? caseName(data.algCase) : t('titles.AlgorithmCase');
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <Loaded query={{...query, data}}>
      {progress => (
        <Screen>
          <Card>
            <View style={styles.picture}>
              <CaseDiagram algCase={progress.algCase} width={168} />
              <Text variant="label" tone="muted" centered>
                {t(`algorithms.groups.${progress.algCase.group}`)}
              </Text>
            </View>
            <AlgChoices progress={progress} />
            <OwnAlgForm progress={progress} />
          </Card>
          <Card title={t('algorithms.status')}>
            <StatusPicker progress={progress} />
            <ReviewStatus
              progress={progress}
              onOpenTrainer={() => navigation.navigate('Trainer')}
            />
          </Card>
        </Screen>
      )}
    </Loaded>
  );
}
