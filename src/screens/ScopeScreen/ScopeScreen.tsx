import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScopeStatement} from '../../entities/Scope';
import {Screen, Text} from '../../shared/ui';

export function ScopeScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Text tone="muted">{t('scope.intro')}</Text>
      <ScopeStatement />
    </Screen>
  );
}
