import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterFacts } from '../../../domain/households';
import { Button } from '../../components/Button';
import { everyHousehold, HouseholdSearch } from '../../components/forms/HouseholdSearch';
import { noMatch } from '../../components/Message';
import { TablePage } from '../../components/TablePage';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdsIn } from '../../services/households';
import { rosterEntryOf, type ListedHousehold } from '../../services/roster';
import { AddHouseholdSheet } from './AddHouseholdSheet';
import { factTexts } from './roster/factText';

const listedFacts = ['ownerName', 'ownerPhone', 'areaCentiM2'] as const;

function AddressCell({ household }: { household: ListedHousehold }) {
  return (
    <>
      <Text variant="strong" className="max-w-full">
        {formatAddress(household)}
      </Text>
      {household.foundName ? (
        <Text variant="caption" className="max-w-full">
          {household.foundName}
        </Text>
      ) : null}
    </>
  );
}

/** The cells of one row share one read, since Firestore merges equal listeners. */
function FactCell({ householdId, name }: { householdId: string; name: keyof RosterFacts }) {
  const entry = useLive(rosterEntryOf(householdId)).data;
  if (entry === undefined) return null;
  const text = factTexts(entry)[name];
  return (
    <Text tone={text ? 'ink' : 'muted'} className="max-w-full">
      {text ?? '–'}
    </Text>
  );
}

export function HouseholdsScreen({ navigation }: ScreenProps<'Households'>) {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const [filter, setFilter] = useState(everyHousehold);
  const [adding, setAdding] = useState(false);
  const households = useLive(householdsIn(estateId, filter));
  const importing = {
    icon: 'upload-file',
    label: t('roster.import.title'),
    onPress: () => navigation.navigate('ImportRoster'),
  } as const;

  return (
    <>
      <TablePage
        title={t('households.title')}
        actions={[
          ...(wide ? [importing] : []),
          {
            icon: 'add',
            primary: true,
            label: t('households.list.add'),
            onPress: () => setAdding(true),
          },
        ]}
        header={
          <>
            {!wide && <Button kind="soft" {...importing} />}
            <HouseholdSearch estateId={estateId} filter={filter} onChange={setFilter} />
          </>
        }
        live={households}
        empty={
          filter.unit
            ? noMatch()
            : {
                icon: 'groups',
                title: t('households.list.emptyTitle'),
                body: t('households.list.emptyBody'),
                action: wide ? importing : undefined,
              }
        }
        columns={[
          { title: t('households.household'), cell: (item) => <AddressCell household={item} /> },
          ...listedFacts.map((name) => ({
            title: t(`roster.facts.${name}`),
            alignEnd: name === 'areaCentiM2',
            cell: ({ id }: ListedHousehold) => <FactCell householdId={id} name={name} />,
          })),
        ]}
        row={(item) => ({
          icon: 'home',
          title: formatAddress(item),
          detail: item.foundName,
          onPress: () => navigation.navigate('Household', { householdId: item.id }),
        })}
      />
      {adding && <AddHouseholdSheet building={filter.building} onClose={() => setAdding(false)} />}
    </>
  );
}
