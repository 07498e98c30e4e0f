import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { gapsIn, type Takings } from '../../../domain/books';
import { formatYuan } from '../../../domain/money';
import type { Payment } from '../../../domain/payments';
import { Banner } from '../../components/Message';
import { SectionTitle } from '../../components/Panel';
import { Row, type RowProps } from '../../components/Row';
import { formatDay } from '../../i18n/format';
import { paymentRow, referenceOf } from './paymentRow';

interface Props {
  takings: Takings[];
  refunds: Payment[];
  disputed: Payment[];
}

/** Whatever does not add up: the shown days' sums, and unfinished payments of any day. */
export function Discrepancies({ takings, refunds, disputed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function about(payment: Payment, title: string): RowProps {
    const { detail, value } = paymentRow(payment);
    const onPress = () => navigation.navigate('OfficePayment', { paymentId: payment.id });
    return { title, detail: `${referenceOf(payment)} · ${detail}`, value, onPress };
  }

  const rows = [
    ...takings.flatMap((each) =>
      gapsIn(each).map(({ kind, amountFen }) => ({
        title: t(`books.gaps.${kind}`),
        detail: `${formatDay(each.day)} · ${t(`payments.purposes.${each.purpose}`)}`,
        value: formatYuan(amountFen),
      })),
    ),
    ...refunds.map((payment) => about(payment, paymentRow(payment).tag.label)),
    ...disputed.map((payment) =>
      about(payment, t('books.gaps.reported', { amount: formatYuan(payment.reportedFen ?? 0) })),
    ),
  ];
  if (rows.length === 0) return <Banner icon="task-alt" tone="good" text={t('books.addsUp')} />;
  return (
    <>
      <SectionTitle>{t('books.doesNotAddUp')}</SectionTitle>
      {rows.map((row, index) => (
        <Row key={index} icon="error-outline" tone="bad" {...row} />
      ))}
      <SectionTitle>{t('books.byDay')}</SectionTitle>
    </>
  );
}
