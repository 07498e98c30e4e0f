import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleReason } from '../../../../domain/contracts/parking';
import type { Vehicle } from '../../../../domain/parking';
import { formatPlate } from '../../../../domain/plate';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { ReasonSheet } from '../../../components/modals/ReasonSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { call } from '../../../services/call';
import { PermitSheet } from './PermitSheet';
import { VehicleFacts } from './VehicleFacts';

const endings = {
  pending: { operation: 'declineVehicle', words: 'decline' },
  approved: { operation: 'revokeVehicle', words: 'remove' },
} as const;

/** One vehicle, with all that the office can do about it. */
export function VehicleSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [granting, setGranting] = useState(false);
  // Fixed when it is chosen, so that a colleague's approval cannot turn a decline into a removal.
  const [ending, setEnding] = useState<(typeof endings)[keyof typeof endings] | null>(null);
  const { estateId, householdId, status } = vehicle;
  const key = { estateId, householdId, plate: vehicle.plate };
  const plate = formatPlate(vehicle.plate);

  async function approve() {
    await call('parking', 'approveVehicle', key);
    onClose();
    toast(t('vehicles.approved', { plate }));
  }

  if (granting) return <PermitSheet vehicle={vehicle} onClose={() => setGranting(false)} />;
  if (ending) {
    const { done, ...question } = t(`vehicles.${ending.words}`, { returnObjects: true, plate });
    return (
      <ReasonSheet
        {...question}
        rule={vehicleReason}
        onConfirm={async (reason) => {
          await call('parking', ending.operation, { ...key, reason });
          toast(done);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={plate} onClose={onClose}>
      <VehicleFacts
        vehicle={vehicle}
        permitControl={({ billId }) => (
          <ConfirmButton
            danger
            words={t('vehicles.permits.end', { returnObjects: true })}
            onConfirm={() => call('parking', 'endPermit', { ...key, billId })}
          />
        )}
      />
      {status === 'pending' ? (
        <Button needsNetwork label={t('vehicles.approve')} onPress={approve} />
      ) : (
        <Button label={t('vehicles.permits.grant')} onPress={() => setGranting(true)} />
      )}
      <Button
        kind="softDanger"
        label={t(`vehicles.${endings[status].words}.action`)}
        onPress={() => setEnding(endings[status])}
      />
    </Sheet>
  );
}
