import { useTranslation } from 'react-i18next';
import type { Household } from '../../../domain/households';
import { payLink } from '../../../domain/links';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { QrCode } from '../../components/QrCode';
import { Text } from '../../components/Text';
import { useCopy } from '../../hooks/useCopy';
import { formatAddress } from '../../i18n/format';
import { serverUrl } from '../../services/backend';

export function PayQrPanel({ household }: { household: Household }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const link = payLink(serverUrl(), household.payQrToken);
  return (
    <Panel>
      <Text variant="title" className="mt-2 text-center">
        {formatAddress(household)}
      </Text>
      <QrCode value={link} label={t('bills.qr.title')} />
      <Text tone="muted" className="text-center">
        {t('bills.qr.hint')}
      </Text>
      <Button kind="soft" icon="link" label={t('bills.qr.copy')} onPress={() => copy(link)} />
    </Panel>
  );
}
