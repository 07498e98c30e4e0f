import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportStatuses, type ReportStatus } from '../../../domain/chat';
import { Chips } from '../../components/forms/Chips';
import { Portrait } from '../../components/Portrait';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { reportsIn } from '../../services/chat';
import { reasonsOf, reportTag } from './reportRow';
import { contentInWords } from './wording';

export function ChatReportsScreen({ navigation }: ScreenProps<'ChatReports'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const reports = useLive(reportsIn(useWorkplace().estateId, status));
  const options = reportStatuses.map((value) => ({
    value,
    label: t(`chat.reports.statuses.${value}`),
  }));

  return (
    <TablePage
      title={t('chat.reports.title')}
      header={
        <Chips label={t('common.status')} options={options} value={status} onChange={setStatus} />
      }
      live={reports}
      empty={{
        icon: 'outlined-flag',
        title: t('chat.reports.emptyTitle'),
        body: t('chat.reports.emptyBody'),
      }}
      columns={[
        { title: t('chat.reports.sender'), cell: (report) => report.nickname },
        {
          title: t('chat.composer.label'),
          share: 3,
          cell: (report) => (
            <Text numberOfLines={2} className="max-w-full">
              {contentInWords(report)}
            </Text>
          ),
        },
        { title: t('common.reason'), share: 1.4, cell: reasonsOf },
        {
          title: t('chat.reports.reported'),
          share: 1.3,
          cell: (report) => formatMoment(report.reportedAt),
        },
        { title: t('common.status'), cell: (report) => <Tag {...reportTag(report)} /> },
      ]}
      row={(report) => ({
        leading: (
          <Portrait
            userId={report.senderId}
            nickname={report.nickname}
            avatarId={report.avatarId}
          />
        ),
        title: report.nickname,
        detail: contentInWords(report),
        tag: reportTag(report),
        onPress: () => navigation.navigate('ChatReport', { reportId: report.id }),
      })}
    />
  );
}
