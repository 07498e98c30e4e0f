import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { statusAt, totalOwedFen, type Bill } from '../../../domain/bills';
import { formatYuan } from '../../../domain/money';
import { GradientPanel } from '../../components/Panel';
import { Text } from '../../components/Text';

export const countOverdue = (bills: Bill[], now: number) =>
  bills.filter((bill) => statusAt(bill, now) === 'overdue').length;

/** What a household owes, coloured by how it stands. Its children are its buttons. */
export function OwedPanel({
  bills,
  now,
  children,
}: PropsWithChildren<{ bills: Bill[]; now: number }>) {
  const { t } = useTranslation();
  const overdue = countOverdue(bills, now);
  const count = t('bills.count', { count: bills.length });
  const standing = overdue ? t('bills.someOverdue', { bills: count, overdue }) : count;
  const owingTone = overdue ? 'bad' : 'accent';

  return (
    <GradientPanel tone={bills.length ? owingTone : 'good'}>
      <View>
        <Text tone="white">
          {bills.length ? `${t('bills.totalOwed')} · ${standing}` : t('bills.nothingOwed')}
        </Text>
        <Text variant="display" tone="white" maxFontSizeMultiplier={1.2}>
          {formatYuan(totalOwedFen(bills))}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap gap-3">{children}</View> : null}
    </GradientPanel>
  );
}
