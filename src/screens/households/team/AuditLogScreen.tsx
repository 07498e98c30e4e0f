import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NamedAuditEntry } from '../../../../domain/team';
import { Facts } from '../../../components/Facts';
import { Select } from '../../../components/forms/Select';
import { Sheet } from '../../../components/modals/Sheet';
import { Portrait } from '../../../components/Portrait';
import { TablePage } from '../../../components/TablePage';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { formatFullMoment, formatMoment } from '../../../i18n/format';
import { auditLogOf, teamOf } from '../../../services/team';
import { actionText, detailLine, detailsOf, nameText } from './auditWording';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const [actorId, setActorId] = useState<string | null>(null);
  const [open, setOpen] = useState<NamedAuditEntry | null>(null);
  const log = useLive(auditLogOf(estateId, actorId));
  const team = useLive(teamOf(estateId)).data ?? [];
  const actors = [
    { value: null, label: t('auditLog.everyone') },
    ...team.map(({ id, nickname }) => ({ value: id, label: nickname })),
  ];

  return (
    <>
      <TablePage
        title={t('auditLog.title')}
        header={
          <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
            <View className="grow basis-52">
              <Select
                label={t('auditLog.who')}
                options={actors}
                value={actorId}
                onChange={setActorId}
              />
            </View>
            <Text variant="caption" className="grow-[3] basis-64 px-1">
              {t('auditLog.permanent')}
            </Text>
          </View>
        }
        live={log}
        empty={{ icon: 'history', title: t('auditLog.emptyTitle'), body: t('auditLog.emptyBody') }}
        columns={[
          { title: t('auditLog.what'), share: 2, cell: actionText },
          { title: t('auditLog.details'), share: 3, cell: detailLine },
          { title: t('auditLog.who'), share: 1.2, cell: (entry) => nameText(entry.actorName) },
          { title: t('auditLog.when'), share: 1.3, cell: (entry) => formatMoment(entry.at) },
        ]}
        row={(entry) => ({
          leading: <Portrait userId={entry.actorId} nickname={nameText(entry.actorName)} />,
          title: actionText(entry),
          detail:
            `${nameText(entry.actorName)} · ${formatMoment(entry.at)}\n${detailLine(entry)}`.trim(),
          onPress: () => setOpen(entry),
        })}
      />
      {open && (
        <Sheet title={actionText(open)} onClose={() => setOpen(null)}>
          <Facts
            facts={[
              [t('auditLog.who'), nameText(open.actorName)],
              [t('auditLog.when'), formatFullMoment(open.at)],
              ...detailsOf(open).map(({ label, text }): [string, string] => [label, text]),
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
