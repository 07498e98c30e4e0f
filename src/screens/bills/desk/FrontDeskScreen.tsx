import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../../../../domain/money';
import { receiptNumberOf } from '../../../../domain/settlements';
import { Button } from '../../../components/Button';
import { HouseholdChoices } from '../../../components/forms/HouseholdField';
import { Sheet } from '../../../components/modals/Sheet';
import { GradientPanel, SectionTitle } from '../../../components/Panel';
import { TablePage } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { formatAddress, formatMoment } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { estateSettlements } from '../../../services/bills';
import { settlementTag } from './receipt';

export function FrontDeskScreen({ navigation }: ScreenProps<'FrontDesk'>) {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const receipts = useLive(estateSettlements(estateId));
  const [finding, setFinding] = useState(false);

  function serve(householdId: string) {
    setFinding(false);
    navigation.navigate('Desk', { householdId });
  }

  return (
    <>
      <TablePage
        title={t('desk.title')}
        header={
          <>
            <GradientPanel tone="accent">
              <Text variant="title" tone="white">
                {t('desk.invitation')}
              </Text>
              <Button
                kind="white"
                icon="search"
                className={wide ? 'self-start' : ''}
                label={t('desk.find')}
                onPress={() => setFinding(true)}
              />
            </GradientPanel>
            <SectionTitle>{t('desk.receipts')}</SectionTitle>
          </>
        }
        live={receipts}
        empty={{ icon: 'receipt', title: t('desk.emptyTitle'), body: t('desk.emptyBody') }}
        columns={[
          { title: t('households.household'), cell: formatAddress },
          { title: t('desk.receivedAt'), cell: ({ settledAt }) => formatMoment(settledAt) },
          { title: t('payments.fields.receiptNo'), share: 1.4, cell: receiptNumberOf },
          { title: t('desk.method'), cell: (receipt) => <Tag {...settlementTag(receipt)} /> },
          {
            title: t('common.amount'),
            alignEnd: true,
            cell: ({ amountFen }) => formatYuan(amountFen),
          },
        ]}
        row={(receipt) => ({
          icon: 'receipt',
          tone: settlementTag(receipt).tone,
          title: formatAddress(receipt),
          detail: formatMoment(receipt.settledAt),
          value: formatYuan(receipt.amountFen),
          tag: settlementTag(receipt),
          onPress: () => navigation.navigate('OfficeSettlement', { settlementId: receipt.id }),
        })}
      />
      {finding && (
        <Sheet tall title={t('desk.find')} onClose={() => setFinding(false)}>
          <HouseholdChoices onChoose={serve} />
        </Sheet>
      )}
    </>
  );
}
