import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oldestFirst, statusAt, type Bill } from '../../../domain/bills';
import type { LiveListProps } from '../../components/LiveList';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import type { Live } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { billRow } from './billRow';

/** A household's bills as one list, grouped as overdue, unpaid and paid. Void ones go with the paid. */
export function useStatement(
  owed: Live<Bill[]>,
  closed: Live<Bill[]>,
  open: (bill: Bill) => void,
): LiveListProps<Bill> {
  const { t } = useTranslation();
  const now = useNow();

  // The two listeners answer apart, so a bill that was just paid is in both for a moment.
  const owedIds = new Set(owed.data?.map((bill) => bill.id));
  const rest = closed.data?.filter((bill) => !owedIds.has(bill.id));
  const bills =
    owed.data && (rest || owed.data.length > 0)
      ? [...[...owed.data].sort(oldestFirst), ...(rest ?? [])]
      : undefined;
  const groupOf = (bill?: Bill) => bill && (bill.status === 'void' ? 'paid' : statusAt(bill, now));

  return {
    live: {
      ...closed,
      data: bills,
      error: owed.error ?? closed.error,
      mirroredAt: owed.mirroredAt,
      retry: () => [owed, closed].forEach((live) => live.retry()),
    },
    empty: { icon: 'receipt-long', title: t('bills.emptyTitle'), body: t('bills.emptyBody') },
    renderItem(bill, index) {
      const group = groupOf(bill);
      return (
        <View className="gap-3">
          {group && group !== groupOf(bills?.[index - 1]) && (
            <SectionTitle>{t(`bills.statuses.${group}`)}</SectionTitle>
          )}
          <Row {...billRow(bill, now)} onPress={() => open(bill)} />
        </View>
      );
    },
  };
}
