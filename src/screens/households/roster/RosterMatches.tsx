import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../../../domain/households';
import { formatPhone } from '../../../../domain/phone';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/modals/Sheet';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { formatAddress } from '../../../i18n/format';
import { call } from '../../../services/call';
import { rosterMatches } from '../../../services/households';

/** Offers to approve together the applicants whom the roster knows as owners. */
export function RosterMatches() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const matches = useLive(rosterMatches(estateId));
  // Kept as it was opened, so that nobody is approved unseen.
  const [shown, setShown] = useState<Membership[]>();

  async function approve(applications: Membership[]) {
    const { count } = await call('households', 'approveMatches', {
      estateId,
      membershipIds: applications.map(({ id }) => id),
    });
    setShown(undefined);
    matches.retry();
    toast(t('roster.matches.approved', { count }));
  }

  return (
    <>
      {matches.data?.length ? (
        <Row
          icon="done-all"
          tone="good"
          title={t('roster.matches.count', { count: matches.data.length })}
          detail={t('roster.matches.review')}
          onPress={() => setShown(matches.data)}
        />
      ) : null}
      {shown && (
        <Sheet
          title={t('roster.matches.count', { count: shown.length })}
          onClose={() => setShown(undefined)}
        >
          <Text tone="muted">{t('roster.matches.body')}</Text>
          {shown.map((application) => (
            <Row
              key={application.id}
              title={application.applicantName}
              detail={`${formatAddress(application)} · ${formatPhone(application.phone)}`}
            />
          ))}
          <Button
            needsNetwork
            label={t('roster.matches.approve', { count: shown.length })}
            onPress={() => approve(shown)}
          />
        </Sheet>
      )}
    </>
  );
}
