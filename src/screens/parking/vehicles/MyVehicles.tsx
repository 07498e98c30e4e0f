import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../../../domain/parking';
import { formatPlate } from '../../../../domain/plate';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { Sheet } from '../../../components/modals/Sheet';
import { SectionTitle } from '../../../components/Panel';
import { useFeedback } from '../../../context/feedback';
import { useHome } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { call } from '../../../services/call';
import { householdVehicles } from '../../../services/parking';
import { PlateSheet } from '../PlateSheet';
import { VehicleFacts } from './VehicleFacts';
import { VehicleRows } from './VehicleRows';

function MyVehicleSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const { householdId, plate } = vehicle;

  return (
    <Sheet title={formatPlate(plate)} onClose={onClose}>
      <VehicleFacts vehicle={vehicle} />
      <ConfirmButton
        danger
        words={t('vehicles.remove', { returnObjects: true, plate: formatPlate(plate) })}
        onConfirm={() => call('parking', 'removeVehicle', { householdId, plate }).then(onClose)}
      />
    </Sheet>
  );
}

export function MyVehicles() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const home = useHome();
  const vehicles = useLive(householdVehicles(home));
  const [adding, setAdding] = useState(false);

  async function add(plate: string) {
    const { householdId } = home;
    const { existed } = await call('parking', 'addVehicle', { householdId, plate });
    toast(t(existed ? 'vehicles.existed' : 'vehicles.sent'));
  }

  return (
    <>
      <SectionTitle>{t('vehicles.title')}</SectionTitle>
      <VehicleRows
        live={vehicles}
        empty={{ title: t('vehicles.none'), detail: t('vehicles.noneBody') }}
        sheet={MyVehicleSheet}
      />
      <Button
        kind={vehicles.data?.length === 0 ? 'filled' : 'soft'}
        icon="add"
        label={t('vehicles.add')}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <PlateSheet
          title={t('vehicles.add')}
          body={t('vehicles.addBody')}
          action={t('vehicles.send')}
          onSave={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
