import { useTranslation } from 'react-i18next';
import { TablePage } from '../../components/TablePage';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { sentNotices } from '../../services/notices';
import { formatAudience } from './audience';
import { wordNotice } from './wording';

export function OfficeNoticesScreen({ navigation }: ScreenProps<'OfficeNotices'>) {
  const { t } = useTranslation();
  const send = { label: t('notices.send.title'), onPress: () => navigation.navigate('SendNotice') };
  return (
    <TablePage
      title={t('notices.title')}
      actions={[{ ...send, icon: 'add', primary: true }]}
      live={useLive(sentNotices(useWorkplace().estateId))}
      empty={{
        icon: 'notifications-none',
        title: t('notices.office.emptyTitle'),
        body: t('notices.office.emptyBody'),
        action: send,
      }}
      columns={[
        { title: t('notices.fields.title'), share: 2.5, cell: ({ values }) => values.title },
        { title: t('notices.office.sentTo'), share: 1.5, cell: formatAudience },
        { title: t('notices.office.sentAt'), cell: ({ sentAt }) => formatMoment(sentAt) },
      ]}
      row={(notice) => ({
        ...wordNotice(notice),
        detail: `${formatMoment(notice.sentAt)} · ${formatAudience(notice)}`,
        onPress: () => navigation.navigate('OfficeNotice', { noticeId: notice.id }),
      })}
    />
  );
}
