import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { doors } from '../../../domain/contracts/doors';
import type { NamelessEvent, RevealedPerson } from '../../../domain/doors';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/modals/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatAddress, formatFullMoment } from '../../i18n/format';
import { call } from '../../services/call';

/** One event. Who it was shows only for a reason, and only until the sheet is closed. */
export function EventSheet({ event, onClose }: { event: NamelessEvent; onClose: () => void }) {
  const { t } = useTranslation();
  const [person, setPerson] = useState<RevealedPerson>();
  const { control, submit } = useSchemaForm(doors.reveal.input, {
    estateId: event.estateId,
    eventId: event.id,
    reason: '',
  });
  const reveal = submit(async (input) => setPerson(await call('doors', 'reveal', input)));
  const denial = event.result === 'denied' && event.refusal;

  return (
    <Sheet title={event.doorName} onClose={onClose}>
      <Facts
        facts={[
          [t('doors.events.time'), formatFullMoment(event.at)],
          [t('doors.events.method'), t(`doors.methods.${event.method}`)],
          [t('doors.events.result'), t(`doors.results.${event.result}`)],
          [t('common.reason'), denial && t(`refusals.${denial}`)],
          [
            t(event.method === 'pass' ? 'doors.events.issuer' : 'doors.events.person'),
            person?.name,
          ],
          [t('households.household'), person?.addresses.map(formatAddress).join(' · ')],
        ]}
      />
      {event.canReveal && !person && (
        <>
          <TextField
            control={control}
            name="reason"
            label={t('doors.events.why')}
            hint={t('doors.events.whyHint')}
          />
          <FormError control={control} />
          <Button
            needsNetwork
            icon="visibility"
            label={t('doors.events.reveal')}
            onPress={reveal}
          />
        </>
      )}
    </Sheet>
  );
}
