import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../shared/api';
import {Card, EmptyState} from '../../../shared/ui';

export function PremiumSet(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useServices();
  return (
    <Card>
      <EmptyState
        icon="lock-outline"
        title={t('algorithms.premium.title')}
        message={t('algorithms.premium.message')}
        action={
          billing && {
            label: t('algorithms.premium.action'),
            onPress: () =>
              navigation.navigate('Settings', {purchasesFirst: true}),
          }
        }
      />
    </Card>
  );
}
