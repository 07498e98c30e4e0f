import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../../../domain/dates';
import type { Merchant } from '../../../../domain/shop';
import { TablePage } from '../../../components/TablePage';
import { Tag, type TagProps } from '../../../components/Tag';
import type { TopAction } from '../../../components/TopBar';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { formatDay } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { merchantsIn } from '../../../services/shop';
import { AppointMerchantSheet } from './AppointMerchantSheet';
import { shopName } from '../shopName';

export function OfficeMerchantsScreen({ navigation }: ScreenProps<'OfficeMerchants'>) {
  const { t } = useTranslation();
  const { estateId, duty } = useWorkplace();
  const merchants = useLive(merchantsIn(estateId));
  const [appointing, setAppointing] = useState(false);

  const appoint: TopAction = {
    icon: 'add',
    primary: true,
    label: t('merchants.appoint'),
    onPress: () => setAppointing(true),
  };
  const tagOf = ({ active }: Merchant): TagProps =>
    active
      ? { label: t('merchants.trading'), tone: 'good' }
      : { label: t('merchants.removed'), tone: 'muted' };

  return (
    <>
      <TablePage
        title={t('merchants.title')}
        actions={duty === 'manager' ? [appoint] : []}
        live={merchants}
        empty={{
          icon: 'storefront',
          title: t('merchants.emptyTitle'),
          body: t('merchants.emptyBody'),
          action: duty === 'manager' ? appoint : undefined,
        }}
        columns={[
          { title: t('shop.fields.shopName'), share: 2, cell: shopName },
          { title: t('selling.products.title'), cell: ({ productCount }) => String(productCount) },
          { title: t('merchants.since'), cell: (each) => formatDay(dayOf(each.appointedAt)) },
          { title: t('common.status'), cell: (merchant) => <Tag {...tagOf(merchant)} /> },
        ]}
        row={(merchant) => ({
          icon: 'storefront',
          tone: merchant.active ? 'warning' : 'muted',
          title: shopName(merchant),
          detail: t('merchants.products', { count: merchant.productCount }),
          tag: tagOf(merchant),
          onPress: () => navigation.navigate('OfficeMerchant', { merchantId: merchant.merchantId }),
        })}
      />
      {appointing && <AppointMerchantSheet onClose={() => setAppointing(false)} />}
    </>
  );
}
