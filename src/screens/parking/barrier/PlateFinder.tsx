import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { typedPlatePart } from '../../../../domain/contracts/parking';
import type { PlateMatches } from '../../../../domain/parking';
import { unreadPart } from '../../../../domain/plate';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Banner } from '../../../components/Message';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { useWorkplace } from '../../../context/place';
import { useChosen } from '../../../hooks/useChosen';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call } from '../../../services/call';
import { staffSessionRow } from '../sessionRow';
import { SessionSheet } from './SessionSheet';
import { staffVehicleRow } from '../vehicles/vehicleRow';

const schema = z.object({ part: typedPlatePart });

/** Each search is audited, so it runs when asked for, and not as the guard types. */
export function PlateFinder() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const now = useNow();
  const { control, submit } = useSchemaForm(schema, { part: '' });
  const [matches, setMatches] = useState<PlateMatches | null>(null);
  const { inside = [], away = [] } = matches ?? {};
  const { chosen, choose, dismiss } = useChosen(inside);

  async function search(part: string) {
    setMatches(null);
    setMatches(await call('parking', 'findPlate', { estateId, part }));
  }
  const find = submit(({ part }) => search(part));

  return (
    <>
      <Panel>
        <TextField
          control={control}
          name="part"
          label={t('parking.plate.search')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={find}
        />
        <FormError control={control} />
        <View className="flex-row flex-wrap gap-3">
          <Button
            needsNetwork
            icon="search"
            className="grow-[3]"
            label={t('barrier.findAction')}
            onPress={find}
          />
          <Button
            kind="soft"
            needsNetwork
            className="max-w-full grow"
            label={t('barrier.unread')}
            onPress={() => search(unreadPart)}
          />
        </View>
      </Panel>
      {inside.map((session) => (
        <Row key={session.id} {...staffSessionRow(session, now)} onPress={() => choose(session)} />
      ))}
      {away.map((vehicle) => (
        <Row
          key={vehicle.id}
          {...staffVehicleRow(vehicle, now)}
          tag={{ label: t('barrier.notInside'), tone: 'muted' }}
        />
      ))}
      {matches && inside.length + away.length === 0 && (
        <Banner icon="search-off" tone="muted" text={t('barrier.noMatch')} />
      )}
      {chosen && (
        <SessionSheet session={chosen} onClose={dismiss} onActed={() => setMatches(null)} />
      )}
    </>
  );
}
