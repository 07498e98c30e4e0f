import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Posting } from '../../../domain/postings';
import { Row } from '../../components/Row';
import { FinalResult, PublishedRecord } from '../votes/FinalResult';
import { PostingText } from './PostingText';

interface Props {
  posting: Posting;
  postingRoute: 'Posting' | 'OfficePosting';
  voteRoute: 'Vote' | 'OfficeVote';
}

/** A posting, with the links to what it corrects, what corrects it, and the vote that it reports. */
export function PostingDetails({ posting, postingRoute, voteRoute }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { correctedById, supersedesId, vote } = posting;
  const open = (postingId: string) =>
    navigation.dispatch(StackActions.push(postingRoute, { postingId }));

  return (
    <>
      {correctedById ? (
        <Row
          icon="published-with-changes"
          tone="bad"
          title={t('postings.corrected')}
          detail={t('postings.readCorrection')}
          onPress={() => open(correctedById)}
        />
      ) : null}
      <PostingText posting={posting} />
      {supersedesId ? (
        <Row
          icon="history"
          title={t('postings.corrects')}
          detail={t('postings.readOriginal')}
          onPress={() => open(supersedesId)}
        />
      ) : null}
      {vote && (
        <>
          <FinalResult vote={vote} result={vote.result} />
          <Row
            icon="how-to-vote"
            tone="violet"
            title={t('votes.notices.open')}
            onPress={() => navigation.navigate(voteRoute, { voteId: vote.id })}
          />
          <PublishedRecord result={vote.result} />
        </>
      )}
    </>
  );
}
