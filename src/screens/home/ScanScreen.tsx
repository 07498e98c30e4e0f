import { useTranslation } from 'react-i18next';
import { readScan } from '../../../domain/links';
import { passTokenIn } from '../../../domain/passes';
import { exitLink } from '../../../domain/parking';
import { Page } from '../../components/Page';
import { QrScanner } from '../../components/QrScanner';
import { useFeedback } from '../../context/feedback';
import type { ScreenProps } from '../../navigation/routeTable';
import { serverUrl } from '../../services/backend';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  function open(text: string) {
    const scan = readScan(text, serverUrl());
    if (scan?.kind === 'pay') navigation.replace('PayByQr', { token: scan.token });
    else if (scan?.kind === 'invite') navigation.popTo('JoinEstate', scan.invite);
    else if (passTokenIn(text)) toast(t('doors.pass.scanAtGate'), { tone: 'accent' });
    else if (text.startsWith(exitLink(serverUrl(), ''))) navigation.replace('Parking');
    else toast(t('common.scanner.foreign'), { tone: 'bad' });
  }

  return (
    <Page title={t('common.scanner.title')}>
      <QrScanner onScan={open} hint={t('common.scanner.hint')} />
    </Page>
  );
}
