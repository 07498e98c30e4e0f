import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayMs, dayOf, startOf } from '../../../../domain/dates';
import { Loaded } from '../../../components/Loaded';
import { SectionTitle } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { TablePage } from '../../../components/TablePage';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/routeTable';
import { merchantOf } from '../../../services/shop';
import { ConsoleSections } from '../../console/ConsoleSections';
import { ShopSignSheet } from './ShopSignSheet';
import { TakingsPanel } from './TakingsPanel';
import { useSeller } from './useSeller';
import { useSoldOrders } from './useSoldOrders';

export function MerchantHomeScreen({ navigation }: ScreenProps<'MerchantHome'>) {
  const { t } = useTranslation();
  const seller = useSeller();
  const today = startOf(dayOf(useNow()));
  const live = useLive(merchantOf(seller));
  const merchant = live.data;
  const unshipped = useSoldOrders('paid');
  const [editing, setEditing] = useState(false);
  const add = {
    icon: 'add',
    label: t('selling.products.add'),
    onPress: () => navigation.navigate('NewProduct'),
  } as const;

  return (
    <>
      <TablePage
        {...unshipped}
        title={t('console.merchant')}
        actions={[{ ...add, primary: true }]}
        header={
          <>
            <TakingsPanel
              label={t('selling.today')}
              seller={seller}
              period={[today, today + dayMs]}
            />
            <ConsoleSections selling />
            <Loaded live={live} rows={1}>
              {({ name }) => (
                <Row
                  icon="storefront"
                  tone="warning"
                  title={name}
                  detail={t('selling.sign')}
                  onPress={() => setEditing(true)}
                />
              )}
            </Loaded>
            <SectionTitle>{t('selling.toShip')}</SectionTitle>
          </>
        }
        empty={
          merchant?.productCount === 0
            ? {
                icon: 'inventory-2',
                title: t('selling.products.emptyTitle'),
                body: t('selling.products.emptyBody'),
                action: add,
              }
            : {
                icon: 'task-alt',
                tone: 'good',
                title: t('selling.nothingToShip'),
                body: t('selling.noOrdersBody'),
              }
        }
      />
      {editing && merchant && (
        <ShopSignSheet merchant={merchant} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
