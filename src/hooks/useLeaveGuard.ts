import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import { askBeforeReload } from '../utils/askBeforeReload';

/**
 * Asks before a screen is left with typed text. Once the form is saved, navigate through the
 * returned function, which leaves without asking.
 */
export function useLeaveGuard<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const saved = useRef(false);
  const { isDirty } = useFormState({ control });
  useEffect(() => (isDirty ? askBeforeReload() : undefined), [isDirty]);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      action: t('common.discard.action'),
      decline: t('common.discard.keep'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (navigate: () => void) => {
    saved.current = true;
    navigate();
  };
}
