import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkplaceContext } from '../context/place';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTargetClass } from './tones';

/** An icon on a phone, and a labelled button in a wide console. */
export interface TopAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  primary?: boolean;
  badge?: number;
  spokenLabel?: string;
}

export function TopBar({ title, actions = [] }: { title: string; actions?: TopAction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workplace = useContext(WorkplaceContext);
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const target = useTargetClass();
  const wide = workplace?.wide;
  const flush = inTab || wide;

  return (
    <View className={`flex-row items-center gap-2 ${target}`}>
      {!inTab && !(wide && workplace.inMenu) && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {!flush && actions.length > 1 && (
        // Balances the second action, with whatever room the title leaves.
        <View className="-mr-2 max-w-[52px] grow-[9]" />
      )}
      <Text
        role="heading"
        aria-level={1}
        variant={flush ? 'headline' : 'title'}
        className={`shrink grow ${flush ? '' : 'text-center'}`}
      >
        {title}
      </Text>
      {actions.map(({ primary, badge, ...action }) =>
        wide ? (
          <Button key={action.label} kind={primary ? 'filled' : 'soft'} {...action} />
        ) : (
          <IconButton key={action.label} filled={primary} badge={badge} {...action} />
        ),
      )}
      {!flush && actions.length === 0 && <View className={target} />}
    </View>
  );
}
