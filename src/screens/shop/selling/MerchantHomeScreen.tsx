import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayMs, dayOf, startOf } from '../../../../domain/dates';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useIsWideConsole } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/routeTable';
import { merchantOf, unshippedCount } from '../../../services/shop';
import { ConsoleSections } from '../../console/ConsoleSections';
import { Figure } from '../../console/Figure';
import { ShopSignSheet } from './ShopSignSheet';
import { TakingsPanel } from './TakingsPanel';
import { useSeller } from './useSeller';

export function MerchantHomeScreen({ navigation }: ScreenProps<'MerchantHome'>) {
  const { t } = useTranslation();
  const seller = useSeller();
  const wide = useIsWideConsole();
  const today = startOf(dayOf(useNow()));
  const live = useLive(merchantOf(seller));
  // On a phone the Orders row below carries this count.
  const unshipped = useLive(wide ? unshippedCount(seller) : null).data;
  const [editing, setEditing] = useState(false);

  return (
    <Page
      broad
      title={t('console.merchant')}
      actions={[
        {
          icon: 'add',
          primary: true,
          label: t('selling.products.add'),
          onPress: () => navigation.navigate('NewProduct'),
        },
      ]}
    >
      <TakingsPanel label={t('selling.today')} seller={seller} period={[today, today + dayMs]} />
      <Loaded live={live} rows={1}>
        {(merchant) => (
          <>
            {unshipped !== undefined && (
              <View className="flex-row flex-wrap gap-3">
                <Figure
                  icon="local-shipping"
                  tone="sky"
                  value={String(unshipped)}
                  label={t('selling.toShip')}
                  onPress={() => navigation.navigate('MerchantOrders')}
                />
                <Figure
                  icon="inventory-2"
                  tone="good"
                  value={String(merchant.productCount)}
                  label={t('selling.products.title')}
                  onPress={() => navigation.navigate('MerchantProducts')}
                />
              </View>
            )}
            <Row
              icon="storefront"
              tone="warning"
              title={merchant.name}
              detail={t('selling.sign')}
              onPress={() => setEditing(true)}
            />
            {editing && <ShopSignSheet merchant={merchant} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
      <ConsoleSections selling />
    </Page>
  );
}
