import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { gateName } from '../../../../domain/contracts/parking';
import type { ParkingGate } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useCopy } from '../../../hooks/useCopy';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { serverUrl } from '../../../services/backend';
import { call, newId } from '../../../services/call';
import { ExitQr } from './ExitQr';

const schema = z.object({ name: gateName });

function GateSetUp({ gate }: { gate: ParkingGate }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const copy = useCopy();
  const key = { estateId: gate.estateId, gateId: gate.id };
  const action = t('carPark.removeGate');

  async function remove() {
    const title = t('carPark.removeGateTitle', { name: gate.name });
    const body = t('carPark.removeGateBody');
    if (!(await confirm({ title, body, action, danger: true }))) return;
    await call('parking', 'removeGate', key);
    toast(t('carPark.gateRemoved'));
  }

  return (
    <>
      <ExitQr gate={gate} />
      <Row
        icon="content-copy"
        title={t('carPark.copyIds')}
        detail={t('carPark.idsHint')}
        onPress={() => copy(JSON.stringify({ url: `${serverUrl()}/hooks/barrier`, ...key }))}
      />
      <Button kind="softDanger" needsNetwork label={action} onPress={remove} />
    </>
  );
}

/** Adds a gate, or shows and renames one. */
export function GateSheet({ gate, onClose }: { gate?: ParkingGate; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const [gateId] = useState(gate?.id ?? newId);
  const { control, submit } = useSchemaForm(schema, { name: gate?.name ?? '' });

  const save = submit(async ({ name }) => {
    await call('parking', 'saveGate', { estateId, gateId, name });
    onClose();
    toast(t('common.saved'));
  });

  return (
    <Sheet title={gate?.name ?? t('carPark.addGate')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('carPark.gateName')}
        onSubmitEditing={save}
      />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
      {gate && <GateSetUp gate={gate} />}
    </Sheet>
  );
}
