import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../domain/notices';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import {
  cutoffsOf,
  isUnread,
  markAllRead,
  noticesFor,
  readMarksOf,
  unreadCount,
} from '../../services/notices';
import { useReader } from './useReader';
import { wordNotice } from './wording';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const reader = useReader();
  const notices = useLive(noticesFor(reader));
  const marks = useLive(readMarksOf(reader));
  const cutoffs = useLive(cutoffsOf(reader)).data;
  const unread = useLive(unreadCount(reader)).data ?? 0;
  const newest = notices.data?.[0];
  const isNew = (notice: Notice) =>
    marks.data && cutoffs && isUnread(notice, reader, marks.data, cutoffs);

  return (
    <ListPage
      title={t('notices.title')}
      live={{ ...notices, loadMore: () => [notices, marks].forEach((live) => live.loadMore()) }}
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
      renderItem={(notice) => {
        const { icon, tone, title } = wordNotice(notice);
        return (
          <Row
            icon={icon}
            tone={tone}
            title={title}
            detail={formatMoment(notice.sentAt)}
            tag={isNew(notice) ? { label: t('notices.unread'), tone: 'bad' } : undefined}
            onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
          />
        );
      }}
    />
  );
}
