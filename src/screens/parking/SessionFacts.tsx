import { useTranslation } from 'react-i18next';
import { formatYuan } from '../../../domain/money';
import { dueAt, type ParkingSession } from '../../../domain/parking';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Text } from '../../components/Text';
import { formatFullMoment, formatMoment } from '../../i18n/format';
import { lengthText, ownerText } from './sessionRow';
import { tariffText } from './wording';

interface Props {
  session: ParkingSession;
  now: number;
  /** Left out for those who may not read payments. */
  onReceipt?: (paymentId: string) => void;
}

export function SessionFacts({ session, now, onReceipt }: Props) {
  const { t } = useTranslation();
  const { entryAt, exitAt, missing, paidFen, leaveBy, waiver, paymentIds, status } = session;
  const dueFen = dueAt(session, now);
  const unknown = t('parking.sessions.notRecorded');
  return (
    <>
      <Facts
        facts={[
          [t('households.household'), ownerText(session)],
          [
            t('parking.sessions.fields.entry'),
            missing === 'entry' ? unknown : formatFullMoment(entryAt),
          ],
          [
            t('parking.sessions.fields.exit'),
            missing === 'exit' ? unknown : exitAt && formatFullMoment(exitAt),
          ],
          [t('parking.sessions.fields.length'), !missing && lengthText(session, now)],
          [t('parking.sessions.fields.paid'), paidFen && formatYuan(paidFen)],
          [
            t('parking.sessions.fields.leaveBy'),
            status === 'open' && leaveBy && formatMoment(leaveBy),
          ],
          [t('parking.sessions.fields.due'), dueFen && formatYuan(dueFen)],
          [t('parking.sessions.fields.waived'), waiver?.amountFen && formatYuan(waiver.amountFen)],
          [t('common.reason'), waiver?.reason],
        ]}
      />
      <Text variant="caption" className="px-1">
        {tariffText(session.tariff)}
      </Text>
      {onReceipt &&
        paymentIds.map((paymentId, index) => (
          <Button
            key={paymentId}
            kind="soft"
            icon="receipt"
            label={
              paymentIds.length > 1
                ? t('parking.sessions.receiptOf', { number: index + 1 })
                : t('payments.receipt')
            }
            onPress={() => onReceipt(paymentId)}
          />
        ))}
    </>
  );
}
