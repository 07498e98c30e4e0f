import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';

/** The way on from an empty screen: back to the shop's tab. */
export function useBrowseAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('shop.browse'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shop' })),
  };
}
