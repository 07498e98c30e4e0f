import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { everyHousehold, HouseholdSearch } from '../../components/forms/HouseholdSearch';
import { TablePage } from '../../components/TablePage';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress, formatBuilding } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { householdsIn } from '../../services/households';
import { AddHouseholdSheet } from './AddHouseholdSheet';

export function HouseholdsScreen({ navigation }: ScreenProps<'Households'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const [filter, setFilter] = useState(everyHousehold);
  const [adding, setAdding] = useState(false);
  const households = useLive(householdsIn(estateId, filter));

  return (
    <>
      <TablePage
        title={t('households.title')}
        actions={[
          {
            icon: 'add',
            primary: true,
            label: t('households.list.add'),
            onPress: () => setAdding(true),
          },
        ]}
        header={<HouseholdSearch estateId={estateId} filter={filter} onChange={setFilter} />}
        live={households}
        empty={
          filter.unit
            ? {
                icon: 'search-off',
                title: t('common.noMatch.title'),
                body: t('common.noMatch.body'),
              }
            : {
                icon: 'groups',
                title: t('households.list.emptyTitle'),
                body: t('households.list.emptyBody'),
              }
        }
        columns={[
          { title: t('households.unit'), cell: (item) => item.unit },
          {
            title: t('households.building'),
            share: 3,
            cell: (item) => formatBuilding(item.building),
          },
        ]}
        row={(item) => ({
          icon: 'home',
          title: formatAddress(item),
          onPress: () => navigation.navigate('Household', { householdId: item.id }),
        })}
      />
      {adding && <AddHouseholdSheet building={filter.building} onClose={() => setAdding(false)} />}
    </>
  );
}
