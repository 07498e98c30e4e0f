import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { markAllRead, noticesFor, unreadCount } from '../../services/notices';
import { NoticeRow } from './NoticeRow';
import { useIsUnread } from './useIsUnread';
import { useReader } from './useReader';

export function NoticesScreen() {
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
      renderItem={(notice, place) => <NoticeRow notice={notice} unread={isUnread(notice, place)} />}
    />
  );
}
