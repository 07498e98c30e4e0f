import { useTranslation } from 'react-i18next';
import { formatYuan } from '../../../domain/money';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Summary } from '../../components/Summary';
import { useCheckout } from '../../hooks/useCheckout';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { qrBalance } from '../../services/bills';
import { call } from '../../services/call';

/** Where scanning a household's QR leads. The payer need not be a member. */
export function PayByQrScreen({ route }: ScreenProps<'PayByQr'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const checkout = useCheckout(token);
  const live = useLive(qrBalance(token));
  const shownFen = live.data?.totalFen ?? 0;

  // This total has no listener, so it is read again whatever came of the try.
  const pay = () =>
    checkout((paymentId) => call('bills', 'payQr', { paymentId, token, shownFen })).finally(
      live.retry,
    );

  return (
    <Page
      title={t('bills.qr.payFor')}
      footer={
        shownFen > 0 && (
          <Button
            needsNetwork
            label={t('bills.pay', { amount: formatYuan(shownFen) })}
            onPress={pay}
          />
        )
      }
    >
      <Loaded live={live}>
        {(balance) => (
          <Summary
            icon={balance.totalFen ? 'receipt-long' : 'check'}
            tone={balance.totalFen ? 'accent' : 'good'}
            title={`${balance.estateName} ${formatAddress(balance)}`}
            value={formatYuan(balance.totalFen)}
            detail={
              balance.totalFen
                ? `${t('bills.totalOwed')} · ${t('bills.count', { count: balance.billCount })}`
                : t('bills.nothingOwed')
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
