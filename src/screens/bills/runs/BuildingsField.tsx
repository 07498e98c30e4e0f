import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckChipsField } from '../../../components/forms/CheckChipsField';
import type { FieldProps } from '../../../components/forms/Labelled';
import { useWorkplace } from '../../../context/place';
import { useBuildingOptions } from '../../../hooks/useBuildingOptions';

/** Picks some buildings. None stands for the whole estate. */
export function BuildingsField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const options = useBuildingOptions(useWorkplace().estateId);
  return <CheckChipsField {...props} options={options} none={t('billRuns.scopes.estate')} />;
}
