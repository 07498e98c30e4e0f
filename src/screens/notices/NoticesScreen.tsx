import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../domain/notices';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { noticesFor, predatesReader, readMarksOf } from '../../services/notices';
import { useReader } from './useReader';
import { wordNotice } from './wording';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const reader = useReader();
  const notices = useLive(noticesFor(reader));
  const marks = useLive(readMarksOf(reader));
  const readIds = marks.data && new Set(marks.data.map((mark) => mark.noticeId));
  const isUnread = (notice: Notice) =>
    readIds && !readIds.has(notice.id) && !predatesReader(notice, reader);

  return (
    <ListPage
      title={t('notices.title')}
      live={{ ...notices, loadMore: () => [notices, marks].forEach((live) => live.loadMore()) }}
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
            tag={isUnread(notice) ? { label: t('notices.unread'), tone: 'bad' } : undefined}
            onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
          />
        );
      }}
    />
  );
}
