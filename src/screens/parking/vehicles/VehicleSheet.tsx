import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleReason } from '../../../../domain/contracts/parking';
import type { Permit, Vehicle } from '../../../../domain/parking';
import { formatPlate } from '../../../../domain/plate';
import { Button } from '../../../components/Button';
import { ReasonSheet } from '../../../components/modals/ReasonSheet';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { call } from '../../../services/call';
import { PermitSheet } from './PermitSheet';
import { VehicleFacts } from './VehicleFacts';

const endings = {
  pending: { operation: 'declineVehicle', words: 'decline', done: 'declined' },
  approved: { operation: 'revokeVehicle', words: 'remove', done: 'removed' },
} as const;

/** One vehicle, with all that the office can do about it. */
export function VehicleSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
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

  async function endPermit({ billId }: Permit) {
    const question = { title: t('vehicles.permits.endTitle'), body: t('vehicles.permits.endBody') };
    if (!(await confirm({ ...question, action: t('vehicles.permits.end'), danger: true }))) return;
    await call('parking', 'endPermit', { ...key, billId });
    toast(t('vehicles.permits.ended'));
  }

  if (granting) return <PermitSheet vehicle={vehicle} onClose={() => setGranting(false)} />;
  if (ending) {
    const { operation, words, done } = ending;
    return (
      <ReasonSheet
        title={t(`vehicles.${words}Title`, { plate })}
        body={t(`vehicles.${words}Body`)}
        action={t(`vehicles.${words}`)}
        rule={vehicleReason}
        onConfirm={async (reason) => {
          await call('parking', operation, { ...key, reason });
          toast(t(`vehicles.${done}`));
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={plate} onClose={onClose}>
      <VehicleFacts
        vehicle={vehicle}
        permitControl={(permit) => (
          <Button
            kind="softDanger"
            needsNetwork
            label={t('vehicles.permits.end')}
            onPress={() => endPermit(permit)}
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
        label={t(`vehicles.${endings[status].words}`)}
        onPress={() => setEnding(endings[status])}
      />
    </Sheet>
  );
}
