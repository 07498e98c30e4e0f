import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { oldestDueDateOf, type Arrears } from '../../../../domain/arrears';
import { dayOf, daysBetween, startOf, wallClock } from '../../../../domain/dates';
import { formatYuan } from '../../../../domain/money';
import type { Column } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useNow } from '../../../hooks/useNow';
import { formatAddress } from '../../../i18n/format';
import { remindAll } from '../../../services/books';

/** Households in arrears as a table's columns and as a phone's rows, and the action on them all. */
export function useArrearsTable() {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { estateId } = useWorkplace();
  const navigation = useNavigation();
  const now = useNow();

  function ageTag(arrears: Arrears) {
    const oldestDueDate = oldestDueDateOf(arrears);
    const months = wallClock(now).diff(wallClock(startOf(oldestDueDate)), 'month');
    const label = months
      ? t('books.months', { count: months })
      : t('books.days', { count: daysBetween(oldestDueDate, dayOf(now)) });
    return { label, tone: 'bad' as const };
  }

  const columns: Column<Arrears>[] = [
    { title: t('households.household'), cell: ({ building, unit }) => `${building} · ${unit}` },
    { title: t('books.oldestBill'), cell: (arrears) => <Tag {...ageTag(arrears)} /> },
    {
      title: t('books.billCount'),
      share: 0.5,
      alignEnd: true,
      cell: ({ bills }) => String(bills.length),
    },
    { title: t('books.owed'), alignEnd: true, cell: ({ owedFen }) => formatYuan(owedFen) },
  ];

  const row = (arrears: Arrears) => ({
    icon: 'schedule' as const,
    tone: 'bad' as const,
    title: formatAddress(arrears),
    detail: t('bills.count', { count: arrears.bills.length }),
    value: formatYuan(arrears.owedFen),
    tag: ageTag(arrears),
    onPress: () => navigation.navigate('Household', { householdId: arrears.id }),
  });

  async function remind() {
    const question = { title: t('books.remind.title'), body: t('books.remind.body') };
    if (!(await confirm({ ...question, action: t('books.remind.confirm') }))) return;
    const count = await remindAll(estateId);
    toast(count ? t('books.remind.done', { count }) : t('books.remind.nobody'));
  }

  return { columns, row, remind };
}
