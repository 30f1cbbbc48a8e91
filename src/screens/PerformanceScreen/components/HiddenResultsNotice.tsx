import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FREE_HISTORY_DAYS} from '../../../entities/TaskResult/model';
import {useServices} from '../../../shared/api';
import {Notice} from '../../../shared/ui';

export function HiddenResultsNotice({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useServices();
  return (
    <Notice
      testID="hidden-results"
      icon="lock-outline"
      text={t('performance.hidden', {count, days: FREE_HISTORY_DAYS})}
      action={
        billing && {
          label: t('performance.unlock'),
          onPress: () =>
            navigation.navigate('Settings', {purchasesFirst: true}),
        }
      }
    />
  );
}
