import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { markAllRead, noticesFor, unreadCount } from '../../services/notices';
import { useIsUnread } from './useIsUnread';
import { useReader } from './useReader';
import { wordNotice } from './wording';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const reader = useReader();
  const notices = useLive(noticesFor(reader));
  const isUnread = useIsUnread(reader, notices.data?.length ?? 0);
  const unread = useLive(unreadCount(reader)).data ?? 0;
  const newest = notices.data?.[0];

  return (
    <ListPage
      title={t('notices.title')}
      live={notices}
      footer={
        unread > 0 &&
        newest && (
          <Button
            kind="soft"
            icon="done-all"
            needsNetwork
            label={t('notices.markAll')}
            onPress={() => markAllRead(reader, newest).then(() => toast(t('notices.allRead')))}
          />
        )
      }
      empty={{
        icon: 'notifications-none',
        title: t('notices.emptyTitle'),
        body: t('notices.emptyBody'),
      }}
      renderItem={(notice, place) => {
        const { icon, tone, title } = wordNotice(notice);
        return (
          <Row
            icon={icon}
            tone={tone}
            title={title}
            detail={formatMoment(notice.sentAt)}
            tag={isUnread(notice, place) ? { label: t('notices.unread'), tone: 'bad' } : undefined}
            onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
          />
        );
      }}
    />
  );
}
