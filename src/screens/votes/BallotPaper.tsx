import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vote } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { Banner } from '../../components/Message';
import { SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useHome } from '../../context/place';
import { formatAddress } from '../../i18n/format';
import { castBallot } from '../../services/ballots';
import { useKeptBallot } from '../../stores/ballots';
import { OptionPicker } from './Options';

export function BallotPaper({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const home = useHome();
  const [picked, setPicked] = useState<number>();
  const [sending, setSending] = useState(false);
  // A ballot that may have arrived can only be sent again as it was.
  const sent = useKeptBallot({ voteId: vote.id, householdId: home.householdId })?.choice;
  const chosen = sent?.optionIndex ?? picked;
  const unconfirmed = sent && !sending;
  const address = formatAddress(home);

  async function cast(optionIndex: number) {
    const question = {
      title: t('votes.ballot.confirmTitle', { option: vote.options[optionIndex] }),
      body: t('votes.ballot.confirmBody', { address }),
      action: t('votes.ballot.confirm'),
    };
    if (!sent && !(await confirm(question))) return;
    setSending(true);
    await castBallot(vote, home.householdId, optionIndex).finally(() => setSending(false));
    toast(t('votes.ballot.done'));
  }

  return (
    <>
      <SectionTitle>{t('votes.ballot.title', { address })}</SectionTitle>
      <OptionPicker
        options={vote.options}
        chosen={chosen}
        locked={Boolean(sent)}
        onChoose={setPicked}
      />
      {unconfirmed && (
        <Banner icon="sync-problem" tone="warning" text={t('votes.ballot.unconfirmed')} />
      )}
      <Button
        needsNetwork
        icon="how-to-vote"
        disabled={chosen === undefined}
        label={t(unconfirmed ? 'votes.ballot.resend' : 'votes.ballot.cast')}
        onPress={() => chosen !== undefined && cast(chosen)}
      />
      <Text variant="caption" className="px-1 text-center">
        {t('votes.ballot.secret')}
      </Text>
    </>
  );
}
