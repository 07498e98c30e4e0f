import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { SectionTitle } from '../../../components/Panel';
import { TablePage } from '../../../components/TablePage';
import { useWorkplace } from '../../../context/place';
import { useChosen } from '../../../hooks/useChosen';
import { useLive } from '../../../hooks/useLive';
import type { ScreenProps } from '../../../navigation/routeTable';
import { merchantOf, merchantPhone, productsOf } from '../../../services/shop';
import { MerchantStanding } from './MerchantStanding';
import { OfficeProductSheet } from './OfficeProductSheet';
import { productColumns, productRow } from '../productRow';
import { shopName } from '../shopName';
import { useProductSearch } from '../useProductSearch';

export function OfficeMerchantScreen({ route }: ScreenProps<'OfficeMerchant'>) {
  const { t } = useTranslation();
  const seller = { estateId: useWorkplace().estateId, merchantId: route.params.merchantId };
  const merchant = useLive(merchantOf(seller)).data;
  const contact = useLive(merchantPhone(seller));
  const { live, empty, searchBox } = useProductSearch((search) => productsOf(seller, search), {
    icon: 'inventory-2',
    title: t('selling.products.emptyTitle'),
    body: t('merchants.noProductsBody'),
  });
  const { chosen, choose, dismiss } = useChosen(live.data);

  return (
    <>
      <TablePage
        title={shopName(merchant)}
        header={
          <>
            <Loaded live={contact} rows={2}>
              {({ phone }) => merchant && <MerchantStanding merchant={merchant} phone={phone} />}
            </Loaded>
            <SectionTitle>{t('selling.products.title')}</SectionTitle>
            {searchBox}
          </>
        }
        live={live}
        empty={empty}
        columns={productColumns()}
        row={(product) => ({ ...productRow(product), onPress: () => choose(product) })}
      />
      {chosen && <OfficeProductSheet product={chosen} onClose={dismiss} />}
    </>
  );
}
