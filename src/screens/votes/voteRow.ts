import { phaseAt, type Vote, type VotePhase, type VoteResult } from '../../../domain/votes';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatMoment } from '../../i18n/format';

const { t } = i18n;

const looks: Record<VotePhase | 'broken', { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-note', tone: 'muted' },
  scheduled: { icon: 'schedule', tone: 'sky' },
  open: { icon: 'how-to-vote', tone: 'violet' },
  counting: { icon: 'hourglass-top', tone: 'warning' },
  closed: { icon: 'poll', tone: 'muted' },
  broken: { icon: 'link-off', tone: 'bad' },
};

function whenText({ savedAt, opensAt, closesAt }: Vote, phase: VotePhase) {
  if (phase === 'draft') return t('votes.when.saved', { moment: formatMoment(savedAt) });
  if (phase === 'scheduled') return t('votes.when.opens', { moment: formatMoment(opensAt) });
  const moment = formatMoment(closesAt);
  return t(phase === 'open' ? 'votes.when.closes' : 'votes.when.closed', { moment });
}

/** A vote as every list shows it. */
export function voteRow(vote: Vote, now: number) {
  const phase = phaseAt(vote, now);
  const state = vote.result?.state === 'broken' ? 'broken' : phase;
  const { icon, tone } = looks[state];
  const tag = { label: t(`votes.states.${state}`), tone };
  return { icon, tone, title: vote.question, detail: whenText(vote, phase), tag };
}

export const resultInBrief = (options: string[], result: VoteResult) =>
  result.state === 'broken'
    ? t('votes.broken.title')
    : options
        .map((option, index) => t('votes.results.brief', { option, ballots: result.counts[index] }))
        .join(' · ');
