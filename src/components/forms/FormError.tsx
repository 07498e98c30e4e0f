import { useFormState, type Control, type FieldError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Message';

/** Why a form was not saved, unless the cause is a field that took the focus to show it. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const { t } = useTranslation();
  const { root, ...fields } = useFormState({ control }).errors;
  // A picker cannot take the focus, and may be scrolled out of view.
  const unseen = (Object.values(fields) as FieldError[]).some(({ ref }) => ref && !ref.focus);
  const message = root?.message ?? (unseen && t('common.checkFields'));
  return message ? <Banner icon="error-outline" tone="bad" text={message} /> : null;
}
