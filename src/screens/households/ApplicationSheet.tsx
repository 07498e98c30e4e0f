import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endReason } from '../../../domain/contracts/households';
import type { Membership } from '../../../domain/households';
import { formatPhone } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Chips } from '../../components/forms/Chips';
import { Labelled } from '../../components/forms/Labelled';
import { ReasonSheet } from '../../components/modals/ReasonSheet';
import { Sheet } from '../../components/modals/Sheet';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { formatAddress, formatMoment } from '../../i18n/format';
import { call } from '../../services/call';
import { rosterEntryOf } from '../../services/roster';
import { factTexts } from './roster/factText';
import { useRelationOptions } from './useRelationOptions';

interface Props {
  application: Membership;
  onClose: () => void;
}

export function ApplicationSheet({ application, onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const relationOptions = useRelationOptions();
  const [relation, setRelation] = useState(application.relation);
  const [declining, setDeclining] = useState(false);
  const { id: membershipId, estateId, applicantName: name } = application;
  const listed = factTexts(useLive(rosterEntryOf(application.householdId)).data);

  async function approve() {
    await call('households', 'approve', { estateId, membershipId, relation });
    onClose();
    toast(t('households.approvals.approved', { name }));
  }

  async function decline(reason: string) {
    await call('households', 'decline', { estateId, membershipId, reason });
    toast(t('households.approvals.declined'));
  }

  if (declining) {
    return (
      <ReasonSheet
        title={t('households.approvals.declineTitle', { name })}
        body={t('households.approvals.declineBody')}
        action={t('households.approvals.decline')}
        rule={endReason}
        onConfirm={decline}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('households.approvals.review')} onClose={onClose}>
      <Facts
        facts={[
          [t('households.approvals.applicant'), name],
          [t('households.approvals.phone'), formatPhone(application.phone)],
          [t('households.household'), formatAddress(application)],
          [t('households.approvals.applied'), formatMoment(application.createdAt)],
        ]}
      />
      {listed.ownerName || listed.ownerPhone ? (
        <Labelled label={t('households.approvals.inRoster')}>
          <Facts
            facts={[
              [t('roster.facts.ownerName'), listed.ownerName],
              [t('roster.facts.ownerPhone'), listed.ownerPhone],
            ]}
          />
        </Labelled>
      ) : null}
      <Labelled label={t('households.approvals.confirmAs')}>
        <Chips
          label={t('households.approvals.confirmAs')}
          options={relationOptions}
          value={relation}
          onChange={setRelation}
        />
      </Labelled>
      <Button
        needsNetwork
        className="mt-2"
        label={t('households.approvals.approve')}
        onPress={approve}
      />
      <Button
        kind="softDanger"
        label={t('households.approvals.decline')}
        onPress={() => setDeclining(true)}
      />
    </Sheet>
  );
}
