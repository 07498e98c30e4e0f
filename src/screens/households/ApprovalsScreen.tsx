import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../../domain/households';
import { formatPhone } from '../../../domain/phone';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { formatAddress, formatMoment } from '../../i18n/format';
import { applicationsTo } from '../../services/households';
import { ApplicationSheet } from './ApplicationSheet';
import { RosterMatches } from './roster/RosterMatches';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const applications = useLive(applicationsTo(useWorkplace().estateId));
  const [open, setOpen] = useState<Membership | null>(null);
  const relationTag = ({ relation }: Membership) => ({
    label: t(`households.relations.${relation}`),
    tone: 'accent' as const,
  });

  return (
    <>
      <TablePage
        title={t('households.approvals.title')}
        header={<RosterMatches />}
        live={applications}
        empty={{
          icon: 'how-to-reg',
          title: t('households.approvals.emptyTitle'),
          body: t('households.approvals.emptyBody'),
        }}
        columns={[
          { title: t('households.approvals.applicant'), cell: (item) => item.applicantName },
          { title: t('households.household'), cell: formatAddress },
          { title: t('households.approvals.phone'), cell: (item) => formatPhone(item.phone) },
          {
            title: t('households.approvals.applied'),
            cell: (item) => formatMoment(item.createdAt),
          },
          { title: t('households.relation'), cell: (item) => <Tag {...relationTag(item)} /> },
        ]}
        row={(item) => ({
          icon: 'person',
          title: item.applicantName,
          detail: `${formatAddress(item)} · ${formatMoment(item.createdAt)}`,
          tag: relationTag(item),
          onPress: () => setOpen(item),
        })}
      />
      {open && <ApplicationSheet application={open} onClose={() => setOpen(null)} />}
    </>
  );
}
