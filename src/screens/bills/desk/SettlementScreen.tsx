import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { voidReason } from '../../../../domain/contracts/billFields';
import { formatYuan } from '../../../../domain/money';
import { Button } from '../../../components/Button';
import { Amounts, Facts } from '../../../components/Facts';
import { Loaded } from '../../../components/Loaded';
import { ReasonButton } from '../../../components/modals/ReasonButton';
import { Page } from '../../../components/Page';
import { Summary } from '../../../components/Summary';
import { WorkplaceContext } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import type { ScreenProps } from '../../../navigation/routeTable';
import { settlementById } from '../../../services/bills';
import { call } from '../../../services/call';
import { estateById } from '../../../services/households';
import { print } from '../../../utils/print';
import { receiptFacts, receiptPaper } from './receipt';

/** The receipt for money taken at the desk, as the household and the office both see it. */
export function SettlementScreen({ route }: ScreenProps<'Settlement' | 'OfficeSettlement'>) {
  const { t } = useTranslation();
  const workplace = useContext(WorkplaceContext);
  const { settlementId } = route.params;
  const live = useLive(settlementById(settlementId, { mirrored: !workplace }));
  const receipt = live.data;
  const estate = useLive(receipt ? estateById(receipt.estateId) : null).data;

  return (
    <Page
      title={t('payments.receipt')}
      live={live}
      footer={
        receipt && (
          <Button
            kind={workplace ? 'filled' : 'soft'}
            icon="print"
            label={t('desk.print')}
            onPress={() => print(receiptPaper(receipt, estate))}
          />
        )
      }
    >
      <Loaded live={live}>
        {(settlement) => {
          const { estateId, lines, amountFen, reversedAt } = settlement;
          return (
            <>
              <Summary
                icon={reversedAt ? 'undo' : 'check'}
                tone={reversedAt ? 'muted' : 'good'}
                title={t(reversedAt ? 'desk.reversed' : 'bills.statuses.settled')}
                value={formatYuan(amountFen)}
              />
              <Facts facts={receiptFacts(settlement, estate)} />
              <Amounts lines={lines} totalLabel={t('common.total')} />
              {workplace?.duty === 'manager' && !reversedAt && (
                <ReasonButton
                  words={t('desk.reverse', { returnObjects: true })}
                  rule={voidReason}
                  onConfirm={(reason) =>
                    call('bills', 'reverseSettlement', { estateId, settlementId, reason })
                  }
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
