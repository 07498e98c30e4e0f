import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { muteHours, parseRoomId, type Report } from '../../../domain/chat';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Attachments } from '../../components/files/Attachments';
import { Chips } from '../../components/forms/Chips';
import { Loaded } from '../../components/Loaded';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { muteOf, reportById } from '../../services/chat';
import { NeighbourCard } from './NeighbourCard';
import { reasonsOf, reportTag } from './reportRow';
import { contentInWords } from './wording';

function Verdict({ report: { id: reportId, estateId, status } }: { report: Report }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function dismiss() {
    await call('chat', 'dismiss', { estateId, reportId });
    toast(t('chat.reports.dismissed'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ConfirmButton
        danger
        kind="danger"
        icon="visibility-off"
        className="grow"
        words={t('chat.reports.hide', { returnObjects: true })}
        onConfirm={() => call('chat', 'hide', { estateId, reportId })}
      />
      {status === 'open' && (
        <Button
          kind="soft"
          className="grow"
          needsNetwork
          label={t('chat.reports.dismiss')}
          onPress={dismiss}
        />
      )}
    </View>
  );
}

function Muting({ report: { id: reportId, estateId, senderId } }: { report: Report }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [hours, setHours] = useState<(typeof muteHours)[number]>(24);
  const until = useLive(muteOf(estateId, senderId)).data?.until ?? 0;
  const saved = () => toast(t('common.saved'));

  if (until > useNow()) {
    return (
      <Panel>
        <Text>{t('chat.reports.mutedUntil', { moment: formatMoment(until) })}</Text>
        <Button
          kind="soft"
          needsNetwork
          label={t('chat.reports.unmute')}
          onPress={() => call('chat', 'unmute', { estateId, reportId }).then(saved)}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <Text tone="muted">{t('chat.reports.muteBody')}</Text>
      <Chips
        label={t('chat.reports.muting')}
        options={muteHours.map((value) => ({
          value,
          label:
            value < 24
              ? t('common.hours', { count: value })
              : t('chat.reports.days', { count: value / 24 }),
        }))}
        value={hours}
        onChange={setHours}
      />
      <Button
        kind="softDanger"
        icon="volume-off"
        needsNetwork
        label={t('chat.reports.mute')}
        onPress={() => call('chat', 'mute', { estateId, reportId, hours }).then(saved)}
      />
    </Panel>
  );
}

export function ChatReportScreen({ route }: ScreenProps<'ChatReport'>) {
  const { t } = useTranslation();
  const live = useLive(reportById(route.params.reportId));
  return (
    <Page title={t('chat.reports.one')}>
      <Loaded live={live}>
        {(report) => (
          <>
            <Panel>
              <NeighbourCard userId={report.senderId} card={report} />
              {report.picture ? (
                <Attachments files={[{ ...report.picture, kind: 'picture', name: '', bytes: 0 }]} />
              ) : (
                <Text selectable>{contentInWords(report)}</Text>
              )}
            </Panel>
            <Facts
              facts={[
                [t('common.status'), reportTag(report).label],
                [t('common.reason'), reasonsOf(report)],
                [
                  t('chat.reports.reporters'),
                  t('chat.reports.people', { count: Math.max(report.reporterIds.length, 1) }),
                ],
                [
                  t('chat.reports.where'),
                  t(`chat.reports.rooms.${parseRoomId(report.roomId)?.kind ?? 'estate'}`),
                ],
                [t('chat.reports.sentAt'), formatMoment(report.sentAt)],
              ]}
            />
            {report.status !== 'hidden' && <Verdict report={report} />}
            <SectionTitle>{t('chat.reports.muting')}</SectionTitle>
            <Muting report={report} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
