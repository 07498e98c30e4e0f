import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import type { ScreenProps } from '../../navigation/routeTable';
import { changePhone } from '../../services/accounts';
import { PhoneAndCode } from './PhoneAndCode';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function change(phone: string, code: string) {
    await changePhone(phone, code);
    toast(t('accounts.changePhone.done'));
    navigation.goBack();
  }

  return (
    <Page title={t('accounts.changePhone.title')}>
      <Text tone="muted" className="px-1">
        {t('accounts.changePhone.body')}
      </Text>
      <PhoneAndCode
        hint={t('accounts.changePhone.hint')}
        action={t('accounts.changePhone.action')}
        onProved={change}
      />
    </Page>
  );
}
