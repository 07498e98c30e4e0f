import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { readershipOf, sentNoticeById, type SentNotice } from '../../services/notices';
import { formatAudience } from './audience';
import { NoticePanel } from './NoticePanel';

function Readership({ notice }: { notice: SentNotice }) {
  const { t } = useTranslation();
  const live = useLive(readershipOf(notice));
  const households = live.data && t('notices.office.households', { count: live.data.households });
  return (
    <>
      <Row icon="apartment" title={formatAudience(notice)} detail={households} />
      <Loaded live={live} rows={1}>
        {({ readers }) => (
          <Row
            icon="done-all"
            tone="good"
            title={t('notices.office.readBy', { count: readers })}
            detail={t('notices.office.readHint')}
            trailing={
              <IconButton icon="refresh" label={t('notices.office.recount')} onPress={live.retry} />
            }
          />
        )}
      </Loaded>
    </>
  );
}

export function OfficeNoticeScreen({ route }: ScreenProps<'OfficeNotice'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('notices.notice')}>
      <Loaded live={useLive(sentNoticeById(route.params.noticeId))} rows={2}>
        {(notice) => (
          <>
            <NoticePanel notice={notice} />
            <Readership notice={notice} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
