import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { CountBadge } from '../components/Tag';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { floatingShadow } from '../components/tones';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { tabs, type TabEntry } from './tabs';

const pillHeight = 72;
const useNoBadge = () => 0;

function TabButton({
  tab,
  selected,
  onPress,
}: {
  tab: TabEntry;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { icon, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const label = t(tab.label);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.badge', { label, count }) : label}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
    >
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-[10px] ${selected ? 'bg-accent-tint' : 'bg-floating'}`}
      >
        <Icon name={icon} tone={tone} />
        <CountBadge count={count} className="absolute -top-1 left-5" />
      </View>
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

export function TabPill({ state, navigation, insets }: BottomTabBarProps) {
  const hidden = useKeyboardShown();
  const bottom = Math.max(insets.bottom, 16);
  // Screens leave this much room under their last row.
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useEffect(() => reportHeight?.(hidden ? 0 : pillHeight + bottom), [reportHeight, hidden, bottom]);

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className={`absolute inset-x-5 items-center ${hidden ? 'hidden' : ''}`}
      style={{ bottom }}
    >
      <View
        role="tablist"
        className="w-full max-w-[520px] flex-row rounded-full border border-line bg-floating px-2"
        style={{ ...floatingShadow, height: pillHeight }}
      >
        {Object.entries(tabs).map(([name, tab], index) => (
          <TabButton
            key={name}
            tab={tab}
            selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
