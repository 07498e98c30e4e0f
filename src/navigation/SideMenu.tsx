import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { CountBadge } from '../components/Tag';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useTargetClass } from '../components/tones';
import { useWorkplace } from '../context/place';
import { useLive } from '../hooks/useLive';
import { estateById } from '../services/households';
import { startsGroup, useMenuBadge, type MenuEntry } from './consoleMenu';

interface LinkProps extends Pick<MenuEntry, 'badge'> {
  icon: IconName;
  label: string;
  current?: boolean;
  onPress: () => void;
}

function MenuLink({ icon, label, badge, current, onPress }: LinkProps) {
  const { t } = useTranslation();
  const count = useMenuBadge({ badge });
  return (
    <Tappable
      role="button"
      aria-label={count ? t('common.badge', { label, count }) : label}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-[14px] px-3 active:opacity-70 ${useTargetClass()} ${current ? 'bg-accent-tint' : 'bg-surface'}`}
    >
      <Icon name={icon} tone={current ? 'accent' : 'muted'} />
      <Text variant="strong" tone={current ? 'accent' : 'ink'} className="flex-1">
        {label}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
}

// Every screen draws a menu of its own, which must open where the last one stood.
let scrolledTo = 0;

export function SideMenu({ menu }: { menu: MenuEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useRoute().name;
  const { top } = useSafeAreaInsets();
  const { estateId, duty } = useWorkplace();
  const estate = useLive(estateById(estateId)).data;
  const list = useRef<ScrollView>(null);

  // Sections replace one another, so the stack does not grow over a day's work.
  const open = (name: string) =>
    navigation.dispatch(({ routes: [tabs] }) =>
      CommonActions.reset({ index: 1, routes: [{ name: 'Tabs', key: tabs?.key }, { name }] }),
    );

  return (
    <View
      role="navigation"
      aria-label={t('console.menu')}
      className="w-60 border-r border-line bg-surface"
      style={{ paddingTop: top }}
    >
      <View className="px-6 pb-3 pt-5">
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="caption">
          {[estate?.name, t(`console.roles.${duty ?? 'merchant'}`)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ScrollView
        ref={list}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          if (navigation.isFocused()) scrolledTo = nativeEvent.contentOffset.y;
        }}
        onContentSizeChange={() => list.current?.scrollTo({ y: scrolledTo, animated: false })}
      >
        <View className="gap-0.5 px-3 pb-4">
          {menu.map(({ route, group, icon, label, badge }, index) => (
            <Fragment key={route}>
              {index > 0 && startsGroup(menu, index) && (
                <Text variant="tag" tone="muted" className="px-3 pb-1 pt-3">
                  {t(`console.groups.${group}`)}
                </Text>
              )}
              <MenuLink
                icon={icon}
                label={t(label)}
                badge={badge}
                current={route === current}
                onPress={() => open(route)}
              />
            </Fragment>
          ))}
          <View className="my-2 h-px bg-line" />
          <MenuLink
            icon="home"
            label={t('console.backToApp')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))}
          />
        </View>
      </ScrollView>
    </View>
  );
}
