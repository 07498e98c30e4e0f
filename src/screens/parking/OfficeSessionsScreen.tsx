import { useTranslation } from 'react-i18next';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useChosen } from '../../hooks/useChosen';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../i18n/format';
import { estateSessions } from '../../services/parking';
import { lengthText, ownerText, sessionRow, staffSessionRow } from './sessionRow';
import { SessionSheet } from './barrier/SessionSheet';
import { SpacesPanel } from './SpacesPanel';
import { usePlateFilter } from './usePlateFilter';
import { plateText } from './wording';

export function OfficeSessionsScreen() {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const now = useNow();
  const { status, part, noMatch, controls } = usePlateFilter(['open', 'unpaid', 'paid'], (each) =>
    t(`parking.sessions.filters.${each}`),
  );
  const sessions = useLive(estateSessions(estateId, status, part));
  const { chosen, choose, dismiss } = useChosen(sessions.data);

  return (
    <>
      <TablePage
        title={t('parking.sessions.title')}
        header={
          <>
            <SpacesPanel estateId={estateId} />
            {controls}
          </>
        }
        live={sessions}
        empty={
          noMatch ?? {
            icon: 'local-parking',
            title: t('parking.sessions.officeEmptyTitle'),
            body: t('parking.sessions.officeEmptyBody'),
          }
        }
        columns={[
          { title: t('parking.plate.label'), share: 1.3, cell: ({ plate }) => plateText(plate) },
          { title: t('households.household'), share: 1.4, cell: ownerText },
          {
            title: t('parking.sessions.fields.entry'),
            share: 1.4,
            cell: ({ entryAt, missing }) => (missing === 'entry' ? '–' : formatMoment(entryAt)),
          },
          {
            title: t('parking.sessions.fields.length'),
            share: 1.3,
            cell: (session) => lengthText(session, now),
          },
          {
            title: t('common.status'),
            cell: (session) => <Tag {...sessionRow(session, now).tag} />,
          },
          {
            title: t('common.amount'),
            alignEnd: true,
            cell: (session) => sessionRow(session, now).value,
          },
        ]}
        row={(session) => ({ ...staffSessionRow(session, now), onPress: () => choose(session) })}
      />
      {chosen && <SessionSheet session={chosen} onClose={dismiss} />}
    </>
  );
}
