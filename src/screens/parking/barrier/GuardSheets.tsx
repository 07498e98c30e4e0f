import { useTranslation } from 'react-i18next';
import { waiverReason } from '../../../../domain/contracts/parking';
import { formatYuan } from '../../../../domain/money';
import { ReasonSheet } from '../../../components/modals/ReasonSheet';
import { useFeedback } from '../../../context/feedback';
import { PlateSheet } from '../PlateSheet';

// A stay and a car at the exit are corrected and let out in the same words, by different calls.

interface Props {
  send: (typed: string) => Promise<unknown>;
  onClose: () => void;
}

export function CorrectPlateSheet({ plate, send, onClose }: Props & { plate: string | null }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return (
    <PlateSheet
      title={t('barrier.correct')}
      body={t('barrier.correctBody')}
      action={t('common.save')}
      plate={plate}
      onSave={(typed) => send(typed).then(() => toast(t('barrier.corrected')))}
      onClose={onClose}
    />
  );
}

interface WaiveProps extends Props {
  how: 'letOut' | 'writeOff';
  /** Null for a car that matches no stay. */
  dueFen: number | null;
}

export function WaiveSheet({ how, dueFen, send, onClose }: WaiveProps) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const amount = formatYuan(dueFen ?? 0);
  return (
    <ReasonSheet
      title={t(`barrier.${how}Title`, { amount })}
      body={t(`barrier.${dueFen === null ? 'letOutUnmatched' : how}Body`, { amount })}
      action={t(`barrier.${how}`)}
      rule={waiverReason}
      onConfirm={(reason) => send(reason).then(() => toast(t(`barrier.${how}Done`)))}
      onClose={onClose}
    />
  );
}
