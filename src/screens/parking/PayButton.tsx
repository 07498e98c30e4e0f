import { useTranslation } from 'react-i18next';
import { secondMs } from '../../../domain/dates';
import { formatYuan } from '../../../domain/money';
import { Button, type ButtonProps } from '../../components/Button';
import { useHome } from '../../context/place';
import { useCheckout } from '../../hooks/useCheckout';
import { call } from '../../services/call';

/** The server refuses a total that is out of date, so a running fee is redrawn this often. */
export const feeTickMs = 5 * secondMs;

interface Props extends Pick<ButtonProps, 'kind' | 'className'> {
  sessionId: string;
  shownFen: number;
}

export function PayButton({ sessionId, shownFen, ...look }: Props) {
  const { t } = useTranslation();
  const { householdId } = useHome();
  const checkout = useCheckout(sessionId);
  const pay = () =>
    checkout((paymentId) =>
      call('parking', 'pay', { paymentId, householdId, sessionId, shownFen }),
    );
  return (
    <Button
      {...look}
      needsNetwork
      label={t('parking.pay', { amount: formatYuan(shownFen) })}
      onPress={pay}
    />
  );
}
