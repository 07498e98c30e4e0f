import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { gateName } from '../../../../domain/contracts/parking';
import { carParkOf, type ParkingGate } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { Sheet } from '../../../components/modals/Sheet';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useCopy } from '../../../hooks/useCopy';
import { useLive } from '../../../hooks/useLive';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { serverUrl } from '../../../services/backend';
import { call, newId } from '../../../services/call';
import { carParkIn } from '../../../services/parking';
import { print } from '../../../utils/print';
import { ExitQr } from './ExitQr';
import { exitSign } from './exitSign';

const schema = z.object({ name: gateName });

function GateSetUp({ gate }: { gate: ParkingGate }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const carPark = useLive(carParkIn(gate.estateId)).data;
  const key = { estateId: gate.estateId, gateId: gate.id };

  return (
    <>
      <ExitQr gate={gate} />
      <Button
        kind="soft"
        icon="print"
        disabled={carPark === undefined}
        label={t('carPark.sign.print')}
        onPress={() => print(exitSign(gate, carParkOf(carPark ?? null).tariff))}
      />
      <Row
        icon="content-copy"
        title={t('carPark.copyIds')}
        detail={t('carPark.idsHint')}
        onPress={() => copy(JSON.stringify({ url: `${serverUrl()}/hooks/barrier`, ...key }))}
      />
      <ConfirmButton
        danger
        words={t('carPark.removeGate', { returnObjects: true, name: gate.name })}
        onConfirm={() => call('parking', 'removeGate', key)}
      />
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
