import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPremium} from '../../../entities/Account';
import type {Billing} from '../../../shared/services';
import {Button, Card, Loaded, Notice, Text} from '../../../shared/ui';
import {useProductsQuery, usePurchases} from '../hooks/usePurchases';

export function PurchasesCard({billing}: {billing: Billing}): ReactElement {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const products = useProductsQuery(undefined, {skip: isPremium});
  const {busy, problem, buy, restore} = usePurchases(billing);

  if (isPremium) {
    return (
      <Card title={t('purchases.title')}>
        <Notice tone="success" text={t('purchases.owned')} />
      </Card>
    );
  }
  return (
    <Card title={t('purchases.title')}>
      <Text tone="muted">{t('purchases.pitch')}</Text>
      {problem && <Notice tone="warning" text={t(`purchases.${problem}`)} />}
      <Loaded query={products}>
        {offered =>
          offered.map(product => (
            <Button
              key={product.id}
              testID={`buy-${product.id}`}
              kind="tonal"
              label={t('purchases.buy', {price: product.price})}
              busy={busy}
              onPress={() => buy(product)}
            />
          ))
        }
      </Loaded>
      <Button
        kind="plain"
        label={t('purchases.restore')}
        disabled={busy}
        onPress={restore}
      />
    </Card>
  );
}
