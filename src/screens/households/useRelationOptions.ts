import { useTranslation } from 'react-i18next';
import { relations } from '../../../domain/households';

export function useRelationOptions() {
  const { t } = useTranslation();
  return relations.map((value) => ({ value, label: t(`households.relations.${value}`) }));
}
