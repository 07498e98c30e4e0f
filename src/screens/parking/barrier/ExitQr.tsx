import { useTranslation } from 'react-i18next';
import { exitLink, type ParkingGate } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import { QrCode } from '../../../components/QrCode';
import { Text } from '../../../components/Text';
import { useCopy } from '../../../hooks/useCopy';
import { serverUrl } from '../../../services/backend';

export function ExitQr({ gate }: { gate: ParkingGate }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const link = exitLink(serverUrl(), gate.id);
  return (
    <Panel>
      <QrCode value={link} label={t('barrier.qrOf', { gate: gate.name })} />
      <Text tone="muted" className="text-center">
        {t('barrier.qrHint')}
      </Text>
      <Button kind="soft" icon="link" label={t('barrier.copyLink')} onPress={() => copy(link)} />
    </Panel>
  );
}
