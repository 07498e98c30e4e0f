import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../../domain/money';
import { waitingAt, type ParkingGate, type WaitingCar } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { TintedIcon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/modals/Sheet';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatTime } from '../../../i18n/format';
import { call } from '../../../services/call';
import { ExitQr } from './ExitQr';
import { CorrectPlateSheet, WaiveSheet } from './GuardSheets';
import { plateText } from '../wording';

interface HeldCarProps {
  gate: ParkingGate;
  car: WaitingCar;
  onShowQr: () => void;
}

function HeldCar({ gate, car, onShowQr }: HeldCarProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'correct' | 'letOut' | null>(null);
  const { reportId, plate, cause, dueFen, since } = car;
  const key = { estateId: gate.estateId, gateId: gate.id, reportId };
  const tone = cause === 'letOut' ? 'good' : 'warning';

  return (
    <Panel>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <TintedIcon name="directions-car" tone={tone} size="tile" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title">{plateText(plate)}</Text>
            <Tag tone={tone} label={t(`barrier.causes.${cause}`, { amount: formatYuan(dueFen) })} />
          </View>
          <Text variant="caption">
            {t('barrier.waitingSince', { gate: gate.name, time: formatTime(since) })}
          </Text>
        </View>
      </View>
      {cause === 'noEntry' && <Text variant="caption">{t('barrier.noEntryHint')}</Text>}
      {cause === 'unpaid' && <Button icon="qr-code-2" label={t('barrier.qr')} onPress={onShowQr} />}
      {cause !== 'letOut' && (
        <View className="flex-row flex-wrap gap-3">
          {(['correct', 'letOut'] as const).map((next) => (
            <Button
              key={next}
              kind={next === 'letOut' ? 'softDanger' : 'soft'}
              className="max-w-full grow"
              label={t(`barrier.${next}`)}
              onPress={() => setStep(next)}
            />
          ))}
        </View>
      )}
      {step === 'correct' && (
        <CorrectPlateSheet
          plate={plate}
          send={(typed) => call('parking', 'correctWaitingPlate', { ...key, plate: typed })}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'letOut' && (
        <WaiveSheet
          how="letOut"
          dueFen={cause === 'unpaid' ? dueFen : null}
          send={(reason) => call('parking', 'letWaitingCarOut', { ...key, reason })}
          onClose={() => setStep(null)}
        />
      )}
    </Panel>
  );
}

/** One gate's exit: the car that its barrier is holding, if any, and the QR to pay by. */
export function ExitLane({ gate }: { gate: ParkingGate }) {
  const { t } = useTranslation();
  const car = waitingAt(gate, useNow());
  const [showingQr, setShowingQr] = useState(false);
  const showQr = () => setShowingQr(true);
  const qrLabel = t('barrier.qrOf', { gate: gate.name });

  return (
    <>
      {car ? (
        // The key closes an open sheet when the next car drives up.
        <HeldCar key={car.reportId} gate={gate} car={car} onShowQr={showQr} />
      ) : (
        <Row
          icon="traffic"
          tone="good"
          title={gate.name}
          detail={t('barrier.clear')}
          trailing={<IconButton icon="qr-code-2" label={qrLabel} onPress={showQr} />}
        />
      )}
      {showingQr && (
        <Sheet title={gate.name} onClose={() => setShowingQr(false)}>
          <ExitQr gate={gate} />
        </Sheet>
      )}
    </>
  );
}
