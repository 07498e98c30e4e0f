import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endReason } from '../../../domain/contracts/households';
import type { Membership } from '../../../domain/households';
import { formatPhone } from '../../../domain/phone';
import { IconButton } from '../../components/IconButton';
import { ReasonSheet } from '../../components/modals/ReasonSheet';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { call } from '../../services/call';
import { ApplicationSheet } from './ApplicationSheet';

/** A member or an applicant, as the office sees them. */
export function MemberRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [sheet, setSheet] = useState<'review' | 'remove' | null>(null);
  const { id: membershipId, estateId, applicantName: name, relation, phone } = membership;
  const row = {
    icon: 'person',
    title: name,
    detail: `${t(`households.relations.${relation}`)} · ${formatPhone(phone)}`,
  } as const;

  async function remove(reason: string) {
    await call('households', 'removeMember', { estateId, membershipId, reason });
    toast(t('households.members.removed', { name }));
  }

  return (
    <>
      {membership.status === 'pending' ? (
        <Row
          {...row}
          tone="warning"
          tag={{ label: t('households.pending.title'), tone: 'warning' }}
          onPress={() => setSheet('review')}
        />
      ) : (
        <Row
          {...row}
          trailing={
            <IconButton
              icon="person-remove"
              label={t('households.members.removeNamed', { name })}
              onPress={() => setSheet('remove')}
            />
          }
        />
      )}
      {sheet === 'review' && (
        <ApplicationSheet application={membership} onClose={() => setSheet(null)} />
      )}
      {sheet === 'remove' && (
        <ReasonSheet
          title={t('households.members.removeTitle', { name })}
          body={t('households.members.removeBody')}
          action={t('households.members.remove')}
          rule={endReason}
          onConfirm={remove}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
