import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInviteCode, type Household } from '../../../domain/households';
import { inviteLink } from '../../../domain/links';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/modals/Sheet';
import { Panel } from '../../components/Panel';
import { QrCode } from '../../components/QrCode';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useCopy } from '../../hooks/useCopy';
import { formatAddress } from '../../i18n/format';
import { call } from '../../services/call';

export function InvitePanel({ household, code }: { household: Household; code: string }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const copy = useCopy();
  const [showingQr, setShowingQr] = useState(false);
  const shown = formatInviteCode(code);

  async function renew() {
    const question = {
      title: t('households.invite.renewTitle'),
      body: t('households.invite.renewBody'),
    };
    if (!(await confirm({ ...question, action: t('households.invite.renew') }))) return;
    await call('households', 'renewInvite', {
      estateId: household.estateId,
      householdId: household.id,
    });
    toast(t('households.invite.renewed'));
  }

  return (
    <Panel>
      <Tappable
        role="button"
        aria-label={t('households.invite.copy', { code: shown })}
        onPress={() => copy(shown)}
        className="items-center rounded-control bg-raised p-3 active:opacity-70"
      >
        <Text variant="headline" className="tracking-[2px]">
          {shown}
        </Text>
        <Text variant="caption">{t('households.invite.tapToCopy')}</Text>
      </Tappable>
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="soft"
          className="grow"
          icon="qr-code-2"
          label={t('households.invite.showQr')}
          onPress={() => setShowingQr(true)}
        />
        <Button
          kind="soft"
          className="grow"
          icon="autorenew"
          needsNetwork
          label={t('households.invite.renew')}
          onPress={renew}
        />
      </View>
      {showingQr && (
        <Sheet title={t('households.invite.showQr')} onClose={() => setShowingQr(false)}>
          <QrCode
            value={inviteLink({ ...household, code })}
            label={t('households.invite.showQr')}
          />
          <Text tone="muted" className="text-center">
            {t('households.invite.qrHint', { address: formatAddress(household) })}
          </Text>
        </Sheet>
      )}
    </Panel>
  );
}
