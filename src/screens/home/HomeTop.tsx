import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wallClock } from '../../../domain/dates';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/modals/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLook } from '../../context/look';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatAddress } from '../../i18n/format';
import { userById } from '../../services/accounts';
import { estateById } from '../../services/households';
import { unreadCount } from '../../services/notices';
import { useCurrentHome, useUid } from '../../stores/session';
import { MyHomes } from '../households/MyHomes';
import { useReader } from '../notices/useReader';

function partOfDay(now: number) {
  const hour = wallClock(now).hour();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

// The title has room for about 20 Latin letters, and a Chinese character is as wide as two.
const fitsTitle = (text: string) => text.replace(/[\u2e80-\uffff]/g, '--').length <= 20;

export function HomeTop() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const home = useCurrentHome();
  const user = useLive(userById(useUid())).data;
  const estate = useLive(home && estateById(home.estateId)).data;
  const unread = useLive(unreadCount(useReader())).data;
  const [switching, setSwitching] = useState(false);
  const place = home
    ? `${estate?.name ?? ''} ${formatAddress(home).replaceAll(' ', '\u00a0')}`.trim()
    : t('common.appName');
  const greeting = user && t(`home.greeting.${partOfDay(now)}`, { name: user.nickname });
  // Where the estate's name does not fit beside the address, it takes the greeting's line.
  const crowded = useLook().largeText || !fitsTitle(place);
  const [caption, title] =
    crowded && home ? [estate?.name, formatAddress(home)] : [greeting, place];

  return (
    <View className="flex-row items-center gap-2">
      <View role="heading" aria-level={1} className="flex-1">
        <Tappable
          role="button"
          aria-label={`${place}. ${t('households.switch')}`}
          onPress={() => setSwitching(true)}
          className="min-h-11 justify-center active:opacity-70"
        >
          {caption ? (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-1">
            <Text variant="title" className="shrink">
              {title}
            </Text>
            <Icon name="expand-more" />
          </View>
        </Tappable>
      </View>
      <IconButton
        icon="qr-code-scanner"
        label={t('common.scanner.title')}
        onPress={() => navigation.navigate('Scan')}
      />
      <IconButton
        icon="notifications-none"
        label={t('notices.title')}
        badge={unread}
        onPress={() => navigation.navigate('Notices')}
      />
      {switching && (
        <Sheet title={t('households.switch')} onClose={() => setSwitching(false)}>
          <MyHomes onDone={() => setSwitching(false)} />
        </Sheet>
      )}
    </View>
  );
}
