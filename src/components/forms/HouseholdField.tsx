import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import { householdById, householdsIn } from '../../services/households';
import { LiveList } from '../LiveList';
import { noMatch } from '../Message';
import { Sheet } from '../modals/Sheet';
import { Row } from '../Row';
import { CheckRow } from './CheckRow';
import { everyHousehold, HouseholdSearch } from './HouseholdSearch';
import { Labelled, type FieldProps } from './Labelled';
import { PickerBox } from './PickerBox';

interface ChoicesProps {
  onChoose: (householdId: string) => void;
  /** Where several can be chosen, those that are. */
  ticked?: string[];
}

/** The estate's households with a search above them, for a tall sheet. */
export function HouseholdChoices({ onChoose, ticked }: ChoicesProps) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const [filter, setFilter] = useState(everyHousehold);
  return (
    <>
      <HouseholdSearch estateId={estateId} filter={filter} onChange={setFilter} />
      <LiveList
        live={useLive(householdsIn(estateId, filter))}
        renderItem={(household) => {
          const row = {
            title: formatAddress(household),
            detail: household.foundName,
            onPress: () => onChoose(household.id),
          };
          return ticked ? (
            <CheckRow {...row} on={ticked.includes(household.id)} />
          ) : (
            <Row {...row} />
          );
        }}
        empty={
          filter.unit
            ? noMatch()
            : {
                icon: 'groups',
                title: t('households.list.emptyTitle'),
                body: t('households.list.emptyBody'),
              }
        }
      />
    </>
  );
}

/** Lets the office pick one of its households. The value is the household's id. */
export function HouseholdField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = useLive(field.value ? householdById(field.value) : null).data;

  function choose(householdId: string) {
    field.onChange(householdId);
    setOpen(false);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        shown={chosen ? formatAddress(chosen) : undefined}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <HouseholdChoices onChoose={choose} />
        </Sheet>
      )}
    </Labelled>
  );
}
