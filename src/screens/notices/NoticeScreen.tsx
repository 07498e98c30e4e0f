import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notice } from '../../../domain/notices';
import { Button } from '../../components/Button';
import { TintedIcon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { markRead, noticeById } from '../../services/notices';
import { useUid } from '../../stores/session';
import { useReader } from './useReader';
import { wordNotice } from './wording';

function OpenNotice({ notice }: { notice: Notice }) {
  const linkTo = useLinkTo();
  const uid = useUid();
  const { icon, tone, title, body, link } = wordNotice(notice);
  const onShown = useEffectEvent(useAction(() => markRead(uid, notice)).run);
  useEffect(() => void onShown(), []);

  return (
    <>
      <Panel>
        <View className="flex-row items-center gap-3">
          <TintedIcon name={icon} tone={tone} />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text variant="caption">{formatMoment(notice.sentAt)}</Text>
          </View>
        </View>
        <Text selectable>{body}</Text>
      </Panel>
      {link && <Button label={link.label} onPress={() => linkTo(link.path)} />}
    </>
  );
}

export function NoticeScreen({ route }: ScreenProps<'Notice'>) {
  const { t } = useTranslation();
  const live = useLive(noticeById(route.params.noticeId, useReader()));
  return (
    <Page title={t('notices.notice')} live={live}>
      <Loaded live={live} rows={1}>
        {(notice) => <OpenNotice key={notice.id} notice={notice} />}
      </Loaded>
    </Page>
  );
}
