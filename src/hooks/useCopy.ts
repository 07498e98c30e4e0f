import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

export function useCopy() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return async (text: string) => {
    await setStringAsync(text);
    toast(t('common.copied'));
  };
}
