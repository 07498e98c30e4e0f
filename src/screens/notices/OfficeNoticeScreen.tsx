import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notice } from '../../../domain/notices';
import { Facts } from '../../components/Facts';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { readershipOf, sentNoticeById } from '../../services/notices';
import { formatAudience } from './audience';
import { NoticePanel } from './NoticePanel';

function Readership({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const live = useLive(readershipOf(notice));
  return (
    <Loaded live={live} rows={1}>
      {({ readers, residents }) => {
        const label = t('notices.office.readBy', { readers, residents });
        return (
          <Panel>
            <View className="flex-row items-center gap-3">
              <Text aria-live="polite" variant="heading" className="flex-1">
                {label}
              </Text>
              <IconButton icon="refresh" label={t('notices.office.recount')} onPress={live.retry} />
            </View>
            <ProgressBar label={label} share={readers / (residents || 1)} />
            <Text variant="caption">{t('notices.office.readHint')}</Text>
          </Panel>
        );
      }}
    </Loaded>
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
            <Facts facts={[[t('notices.office.sentTo'), formatAudience(notice)]]} />
            <Readership notice={notice} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
