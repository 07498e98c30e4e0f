import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';
import type { HouseholdFilter } from '../../services/households';
import { Select } from './Select';
import { SearchBox } from './TextBox';

export const everyHousehold: HouseholdFilter = { building: '', unit: '' };

interface Props {
  estateId: string;
  filter: HouseholdFilter;
  onChange: (filter: HouseholdFilter) => void;
}

export function HouseholdSearch({ estateId, filter, onChange }: Props) {
  const { t } = useTranslation();
  const buildings = useBuildingOptions(estateId);
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow basis-40">
        <Select
          label={t('households.building')}
          options={[{ value: '', label: t('households.allBuildings') }, ...buildings]}
          value={filter.building}
          onChange={(building) => onChange({ ...filter, building })}
        />
      </View>
      <View className="grow-[3] basis-52">
        <SearchBox
          label={t('households.list.searchUnit')}
          value={filter.unit}
          onChangeText={(unit) => onChange({ ...filter, unit })}
        />
      </View>
    </View>
  );
}
