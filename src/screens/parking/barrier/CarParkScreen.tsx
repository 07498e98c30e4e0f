import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { carParkForm } from '../../../../domain/contracts/parking';
import { plainYuan } from '../../../../domain/money';
import { carParkOf, type CarPark } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Loaded, Waiting } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Panel, SectionTitle } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useChosen } from '../../../hooks/useChosen';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLive } from '../../../hooks/useLive';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call } from '../../../services/call';
import { carParkIn, gatesIn } from '../../../services/parking';
import { GateSheet } from './GateSheet';

function TariffForm({ carPark }: { carPark: CarPark | null }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const { spaces, tariff } = carParkOf(carPark);
  const { control, submit, reset, getValues } = useSchemaForm(carParkForm, {
    spaces: String(spaces),
    freeMinutes: String(tariff.freeMinutes),
    hourlyFen: plainYuan(tariff.hourlyFen),
    dailyCapFen: plainYuan(tariff.dailyCapFen),
  });
  useLeaveGuard(control);

  const save = submit(async (settings) => {
    await call('parking', 'configure', { ...settings, estateId });
    reset(getValues());
    toast(t('common.saved'));
  });

  return (
    <Panel>
      <TextField
        control={control}
        name="spaces"
        label={t('carPark.spaces')}
        hint={t('carPark.spacesHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="freeMinutes"
        label={t('carPark.freeMinutes')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="hourlyFen"
        label={t('carPark.hourly')}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="dailyCapFen"
        label={t('carPark.cap')}
        hint={t('carPark.tariffHint')}
        inputMode="decimal"
      />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
    </Panel>
  );
}

export function CarParkScreen() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const carPark = useLive(carParkIn(estateId));
  const gates = useLive(gatesIn(estateId));
  const { chosen, choose, dismiss } = useChosen(gates.data);
  const [adding, setAdding] = useState(false);

  return (
    <Page title={t('carPark.title')}>
      {carPark.data === undefined ? (
        <Waiting live={carPark} />
      ) : (
        <TariffForm carPark={carPark.data} />
      )}
      <SectionTitle>{t('carPark.gates')}</SectionTitle>
      <Text variant="caption" className="px-1">
        {t('carPark.gatesHint')}
      </Text>
      <Loaded live={gates} rows={1}>
        {(list) =>
          list.map((gate) => (
            <Row key={gate.id} icon="traffic" title={gate.name} onPress={() => choose(gate)} />
          ))
        }
      </Loaded>
      <Button kind="soft" icon="add" label={t('carPark.addGate')} onPress={() => setAdding(true)} />
      {adding && <GateSheet onClose={() => setAdding(false)} />}
      {chosen && <GateSheet gate={chosen} onClose={dismiss} />}
    </Page>
  );
}
