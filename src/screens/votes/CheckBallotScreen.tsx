import { useTranslation } from 'react-i18next';
import type { Check, Evidence, Findings } from '../../../domain/ballots';
import type { Vote } from '../../../domain/votes';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Summary } from '../../components/Summary';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { ballotCheck } from '../../services/ballots';
import { voteById } from '../../services/votes';
import { FinalResult } from './FinalResult';
import { Hash } from './Hash';
import { Point } from './Point';
import { useHouseholdBallot } from './useHouseholdBallot';

/** The most that the findings bear out. */
function verdictOf(findings: Findings) {
  if (Object.values(findings).includes(false)) return 'failed';
  return (
    (['choice', 'listed', 'totals', 'stored'] as const).find((check) => findings[check]) ??
    'nothing'
  );
}

const verdictLooks = {
  failed: { icon: 'gpp-bad', tone: 'bad' },
  nothing: { icon: 'hourglass-top', tone: 'muted' },
  passed: { icon: 'verified-user', tone: 'good' },
} as const;

function Report({
  vote,
  evidence,
  findings,
}: {
  vote: Vote;
  evidence: Evidence;
  findings: Findings;
}) {
  const { t } = useTranslation();
  const { receipt, choice } = evidence;
  const verdict = verdictOf(findings);
  const checks = Object.keys(findings) as Check[];
  const unchecked = [
    ...(vote.result ? [] : [t('votes.check.notClosed')]),
    ...(receipt && !choice ? [t('votes.check.noSalt')] : []),
    ...(receipt ? [] : [t('votes.check.noReceipt')]),
  ];

  return (
    <>
      <Summary
        {...verdictLooks[verdict === 'failed' || verdict === 'nothing' ? verdict : 'passed']}
        title={t(`votes.check.verdicts.${verdict}`)}
        detail={verdict === 'failed' ? t('votes.check.advice') : vote.question}
      />
      {checks.length > 0 && (
        <>
          <SectionTitle>{t('votes.check.checked')}</SectionTitle>
          <Panel>
            {checks.map((check) => (
              <Point
                key={check}
                icon={findings[check] ? 'check-circle' : 'cancel'}
                tone={findings[check] ? 'good' : 'bad'}
                text={t(`votes.check.${findings[check] ? 'passed' : 'failed'}.${check}`, {
                  option: choice?.option,
                })}
              />
            ))}
          </Panel>
        </>
      )}
      {unchecked.length > 0 && (
        <>
          <SectionTitle>{t('votes.check.unchecked')}</SectionTitle>
          <Panel>
            {unchecked.map((text) => (
              <Point key={text} icon="remove-circle-outline" tone="muted" text={text} />
            ))}
          </Panel>
        </>
      )}
      {receipt && (
        <Panel>
          <Hash label={t('votes.receipt')} hash={receipt.receiptHash} />
        </Panel>
      )}
    </>
  );
}

function Checked({ vote }: { vote: Vote }) {
  const ballot = useHouseholdBallot(vote);
  const check = useLive(ballot.data ? ballotCheck(vote, ballot.data) : null);
  return (
    <Loaded live={ballot}>
      {(evidence) => (
        <Loaded live={check}>
          {(findings) => <Report vote={vote} evidence={evidence} findings={findings} />}
        </Loaded>
      )}
    </Loaded>
  );
}

export function CheckBallotScreen({ route }: ScreenProps<'CheckBallot'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('votes.check.title')}>
      <Loaded live={useLive(voteById(route.params.voteId, useHome().estateId))}>
        {(vote) =>
          vote.result?.state === 'broken' ? (
            <FinalResult vote={vote} result={vote.result} />
          ) : (
            <Checked vote={vote} />
          )
        }
      </Loaded>
    </Page>
  );
}
