import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { secondMs } from '../../../domain/dates';
import type { Vote } from '../../../domain/votes';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { voteById } from '../../services/votes';
import { PublishedRecord } from './FinalResult';
import { FindReceiptSheet } from './FindReceiptSheet';
import { HouseholdBallot } from './HouseholdBallot';
import { Question, Terms } from './Question';
import { Results } from './Results';
import { SecrecySheet } from './SecrecySheet';
import { useHouseholdBallot } from './useHouseholdBallot';

function ResidentVote({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(5 * secondMs);
  const ballot = useHouseholdBallot(vote);
  const [finding, setFinding] = useState(false);
  return (
    <>
      <Question vote={vote} now={now} />
      {vote.result && <Results vote={vote} now={now} />}
      <Loaded live={ballot} rows={2}>
        {({ receipt }) => <HouseholdBallot vote={vote} now={now} receipt={receipt} />}
      </Loaded>
      {!vote.result && <Results vote={vote} now={now} />}
      {vote.result?.state === 'counted' && ballot.data && !ballot.data.receipt && (
        <Row
          icon="verified-user"
          tone="good"
          title={t('votes.check.count')}
          onPress={() => navigation.navigate('CheckBallot', { voteId: vote.id })}
        />
      )}
      <Row icon="manage-search" title={t('votes.find.title')} onPress={() => setFinding(true)} />
      <PublishedRecord result={vote.result} />
      <Terms vote={vote} />
      {finding && <FindReceiptSheet vote={vote} onClose={() => setFinding(false)} />}
    </>
  );
}

export function VoteScreen({ route }: ScreenProps<'Vote'>) {
  const { t } = useTranslation();
  const live = useLive(voteById(route.params.voteId, useHome().estateId));
  const [explaining, setExplaining] = useState(false);
  return (
    <Page
      title={t('votes.vote')}
      live={live}
      actions={[
        {
          icon: 'help-outline',
          label: t('votes.secrecy.title'),
          onPress: () => setExplaining(true),
        },
      ]}
    >
      <Loaded live={live}>{(vote) => <ResidentVote key={vote.id} vote={vote} />}</Loaded>
      {explaining && <SecrecySheet onClose={() => setExplaining(false)} />}
    </Page>
  );
}
