import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, monthOf, startOf, wallClock, type Month } from '../../../../domain/dates';
import { formatYuan, plainYuan } from '../../../../domain/money';
import { signedFenOf, type SalesEntry, type Seller } from '../../../../domain/shop';
import { Select } from '../../../components/forms/Select';
import { TablePage } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { formatMoment, formatMonth } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { fetchSalesIn, merchantOf, salesIn, type Period } from '../../../services/shop';
import { saveFile } from '../../../utils/localFiles';
import { shopName } from '../shopName';
import { TakingsPanel } from './TakingsPanel';
import { useSeller } from './useSeller';

const tones = { sale: 'good', refund: 'bad' } as const;
const icons = { sale: 'receipt-long', refund: 'undo' } as const;

const monthsBack = (latest: Month, first: Month): Month[] =>
  latest <= first ? [latest] : [latest, ...monthsBack(addMonths(latest, -1), first)];

function Statement({ seller, onOpen }: { seller: Seller; onOpen: (entry: SalesEntry) => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const [month, setMonth] = useState(monthOf(now));
  const period: Period = [startOf(month), startOf(addMonths(month, 1))];
  const merchant = useLive(merchantOf(seller)).data;
  const entries = useLive(salesIn(seller, period));
  const months = monthsBack(monthOf(now), monthOf(merchant?.appointedAt ?? now));
  const heads = t('selling.statement.columns', { returnObjects: true });
  const tagOf = ({ kind }: SalesEntry) => ({
    label: t(`selling.statement.${kind}`),
    tone: tones[kind],
  });

  // No cell holds a user's text or a comma, so none needs quoting. The mark tells Excel it is UTF-8.
  async function download() {
    const rows = (await fetchSalesIn(seller, period)).map((entry) => [
      entry.orderNumber,
      wallClock(entry.at).format('YYYY-MM-DD HH:mm'),
      tagOf(entry).label,
      plainYuan(signedFenOf(entry)),
    ]);
    const table = [[heads.number, heads.time, heads.kind, heads.amount], ...rows.reverse()];
    await saveFile(`${shopName(merchant)} ${month}.csv`, `\ufeff${table.join('\r\n')}`, 'text/csv');
  }

  return (
    <TablePage
      title={t('selling.statement.title')}
      actions={[{ icon: 'download', label: t('selling.statement.download'), onPress: download }]}
      header={
        <>
          <Select
            label={t('selling.statement.month')}
            options={months.map((value) => ({ value, label: formatMonth(value) }))}
            value={month}
            onChange={setMonth}
          />
          <TakingsPanel
            label={t('selling.statement.due', { name: shopName(merchant) })}
            seller={seller}
            period={period}
          />
          <Text variant="caption" className="px-1">
            {t('selling.statement.rule')}
          </Text>
        </>
      }
      live={entries}
      empty={{
        icon: 'summarize',
        title: t('selling.statement.emptyTitle'),
        body: t('selling.statement.emptyBody'),
      }}
      columns={[
        { title: heads.number, cell: (entry) => entry.orderNumber },
        { title: heads.time, cell: (entry) => formatMoment(entry.at) },
        { title: heads.kind, cell: (entry) => <Tag {...tagOf(entry)} /> },
        { title: heads.amount, alignEnd: true, cell: (entry) => formatYuan(signedFenOf(entry)) },
      ]}
      row={(entry) => ({
        icon: icons[entry.kind],
        tone: tones[entry.kind],
        title: entry.orderNumber,
        detail: formatMoment(entry.at),
        value: formatYuan(signedFenOf(entry)),
        tag: tagOf(entry),
        onPress: () => onOpen(entry),
      })}
    />
  );
}

export function MerchantStatementScreen({ navigation }: ScreenProps<'MerchantStatement'>) {
  return (
    <Statement
      seller={useSeller()}
      onOpen={({ orderId }) => navigation.navigate('MerchantOrder', { orderId })}
    />
  );
}

/** The office may not read orders, which hold addresses, so its lines open the payment. */
export function OfficeMerchantStatementScreen({
  navigation,
  route,
}: ScreenProps<'OfficeMerchantStatement'>) {
  return (
    <Statement
      seller={{ estateId: useWorkplace().estateId, merchantId: route.params.merchantId }}
      onOpen={({ paymentId }) => navigation.navigate('OfficePayment', { paymentId })}
    />
  );
}
