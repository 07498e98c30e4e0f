import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dueAt, type ParkingSession } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/modals/Sheet';
import { useWorkplace } from '../../../context/place';
import { useNow } from '../../../hooks/useNow';
import { call } from '../../../services/call';
import { CorrectPlateSheet, WaiveSheet } from './GuardSheets';
import { PassageSheet } from './PassageSheet';
import { SessionFacts } from '../SessionFacts';
import { plateText } from '../wording';

type Step = 'correct' | 'recordExit' | 'letOut' | 'writeOff';

interface Props {
  session: ParkingSession;
  onClose: () => void;
  /** In place of `onClose`, once the stay may have changed. */
  onActed?: () => void;
}

/** One stay, with all that staff can do about it. */
export function SessionSheet({ session, onClose, onActed = onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useWorkplace().duty !== 'guard';
  const now = useNow();
  const [step, setStep] = useState<Step | null>(null);
  const { plate, status } = session;
  const key = { estateId: session.estateId, sessionId: session.id };

  function openReceipt(paymentId: string) {
    onClose();
    navigation.navigate('OfficePayment', { paymentId });
  }

  if (step === 'recordExit') return <PassageSheet leaving={plate ?? ''} onClose={onActed} />;
  if (step === 'correct') {
    const send = (typed: string) => call('parking', 'correctPlate', { ...key, plate: typed });
    return <CorrectPlateSheet plate={plate} send={send} onClose={onActed} />;
  }
  if (step) {
    const send = (reason: string) => call('parking', step, { ...key, reason });
    return <WaiveSheet how={step} dueFen={dueAt(session, now)} send={send} onClose={onActed} />;
  }

  const offer = (next: Step, kind: 'soft' | 'softDanger') => (
    <Button kind={kind} label={t(`barrier.${next}`)} onPress={() => setStep(next)} />
  );
  return (
    <Sheet title={plateText(plate)} onClose={onClose}>
      <SessionFacts session={session} now={now} onReceipt={office ? openReceipt : undefined} />
      {status === 'open' && offer('correct', 'soft')}
      {status === 'open' && plate !== null && offer('recordExit', 'soft')}
      {status === 'open' && offer('letOut', 'softDanger')}
      {status === 'unpaid' && office && offer('writeOff', 'softDanger')}
    </Sheet>
  );
}
