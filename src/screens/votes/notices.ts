import type { VoteNotice } from '../../../domain/votes';
import { i18n } from '../../i18n';
import { formatFullMoment } from '../../i18n/format';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;
const linkTo = (voteId: string) => ({ path: `/votes/${voteId}`, label: t('votes.notices.open') });

export const voteNotices: NoticeWording<VoteNotice> = {
  voteOpened: ({ voteId, question, closesAt }) => ({
    icon: 'how-to-vote',
    tone: 'violet',
    title: t('votes.notices.opened', { question }),
    body: t('votes.notices.openedBody', { moment: formatFullMoment(closesAt) }),
    link: linkTo(voteId),
  }),
  voteClosed: ({ voteId, question }) => ({
    icon: 'poll',
    tone: 'violet',
    title: t('votes.notices.closed', { question }),
    body: t('votes.notices.closedBody'),
    link: linkTo(voteId),
  }),
};
