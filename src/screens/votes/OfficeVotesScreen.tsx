import { useTranslation } from 'react-i18next';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { officeVotes } from '../../services/votes';
import { formatBuildings } from '../notices/audience';
import { voteRow } from './voteRow';

export function OfficeVotesScreen({ navigation }: ScreenProps<'OfficeVotes'>) {
  const { t } = useTranslation();
  const now = useNow();
  const create = {
    label: t('votes.draft.create'),
    onPress: () => navigation.navigate('VoteDraft'),
  };
  return (
    <TablePage
      title={t('votes.title')}
      actions={[{ ...create, icon: 'add', primary: true }]}
      live={useLive(officeVotes(useWorkplace().estateId))}
      empty={{
        icon: 'how-to-vote',
        title: t('votes.emptyTitle'),
        body: t('votes.officeEmptyBody'),
        action: create,
      }}
      columns={[
        { title: t('votes.fields.question'), share: 3, cell: ({ question }) => question },
        {
          title: t('votes.fields.buildings'),
          share: 1.3,
          cell: ({ buildings }) => formatBuildings(buildings),
        },
        {
          title: t('votes.fields.closesAt'),
          share: 1.2,
          cell: ({ closesAt }) => formatMoment(closesAt),
        },
        { title: t('common.status'), cell: (vote) => <Tag {...voteRow(vote, now).tag} /> },
      ]}
      row={(vote) => ({
        ...voteRow(vote, now),
        onPress: () => navigation.navigate('OfficeVote', { voteId: vote.id }),
      })}
    />
  );
}
