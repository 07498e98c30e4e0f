import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { Text } from '../../components/Text';

const logoSize = { width: 56, height: 56 };

export function Brand() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Image aria-hidden source={logo} style={logoSize} />
      <View className="flex-1">
        <Text role="heading" aria-level={1} variant="headline">
          {t('common.appName')}
        </Text>
        <Text variant="caption">{t('accounts.tagline')}</Text>
      </View>
    </View>
  );
}
