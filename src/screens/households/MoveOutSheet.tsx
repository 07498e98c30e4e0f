import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalOwedFen } from '../../../domain/bills';
import type { Household, Membership } from '../../../domain/households';
import { formatYuan } from '../../../domain/money';
import { Button } from '../../components/Button';
import { Chips } from '../../components/forms/Chips';
import { Banner } from '../../components/Message';
import { Sheet } from '../../components/modals/Sheet';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import { outstandingBills } from '../../services/bills';
import { call } from '../../services/call';

interface Props {
  household: Household;
  people: Membership[];
  onClose: () => void;
}

/** Where there are tenants, it is usually they who leave and the landlord who stays. */
function likelyLeavers(people: Membership[]) {
  const members = people.filter(({ status }) => status === 'active');
  const isLet = members.some(({ relation }) => relation === 'tenant');
  return members
    .filter(({ relation }) => !isLet || relation !== 'owner')
    .map(({ userId }) => userId);
}

export function MoveOutSheet({ household, people, onClose }: Props) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const [userIds, setUserIds] = useState(() => likelyLeavers(people));
  const [historyFrom] = useState(household.historyFrom);
  const key = { estateId: household.estateId, householdId: household.id };
  const owedFen = totalOwedFen(useLive(outstandingBills(key, { mirrored: false })).data ?? []);
  const action = t('households.moveOut.action');
  const options = [
    { value: true, label: t('households.moveOut.leaves') },
    { value: false, label: t('households.moveOut.stays') },
  ];

  async function moveOut() {
    const title = t('households.moveOut.confirmTitle', { address: formatAddress(household) });
    const body = t('households.moveOut.confirmBody', {
      leaving: userIds.length,
      staying: people.length - userIds.length,
    });
    if (!(await confirm({ title, body, action, danger: true }))) return;
    await call('households', 'moveOut', { ...key, userIds, historyFrom });
    onClose();
    toast(t('households.moveOut.done'));
  }

  return (
    <Sheet title={t('households.moveOut.title')} onClose={onClose}>
      <Text tone="muted">{t('households.moveOut.body')}</Text>
      {people.map(({ userId, applicantName, relation, status }) => (
        <Panel key={userId} className="flex-row flex-wrap items-center justify-between">
          <View className="max-w-full">
            <Text variant="strong">{applicantName}</Text>
            <Text variant="caption">
              {t(
                status === 'pending'
                  ? 'households.pending.title'
                  : `households.relations.${relation}`,
              )}
            </Text>
          </View>
          <Chips
            label={applicantName}
            options={options}
            value={userIds.includes(userId)}
            onChange={(leaves) =>
              setUserIds([...userIds.filter((id) => id !== userId), ...(leaves ? [userId] : [])])
            }
          />
        </Panel>
      ))}
      {owedFen > 0 && (
        <Banner
          icon="receipt-long"
          tone="warning"
          text={t('households.moveOut.debt', { amount: formatYuan(owedFen) })}
        />
      )}
      <Button kind="danger" needsNetwork label={action} onPress={moveOut} />
    </Sheet>
  );
}
