import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { waitsToOpen, type Vote } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { formatFullMoment } from '../../i18n/format';
import { call } from '../../services/call';

export function OpenButton({ vote, now }: { vote: Vote; now: number }) {
  const { t } = useTranslation();
  const { id: voteId, estateId, savedAt } = vote;
  const when = waitsToOpen(vote, now) ? 'later' : 'now';
  const words = {
    title: t(`votes.open.${when}.question`, { moment: formatFullMoment(vote.opensAt) }),
    body: t('votes.open.warning', { moment: formatFullMoment(vote.closesAt) }),
    action: t(`votes.open.${when}.action`),
    done: t(`votes.open.${when}.done`),
  };
  return (
    <ConfirmButton
      words={words}
      onConfirm={() => call('votes', 'open', { estateId, voteId, savedAt })}
    />
  );
}

export function DraftActions({ vote: { id: voteId, estateId } }: { vote: Vote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function discard() {
    await call('votes', 'discardDraft', { estateId, voteId });
    navigation.dispatch(StackActions.popTo('OfficeVotes'));
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        kind="soft"
        icon="edit"
        className="grow"
        label={t('votes.draft.edit')}
        onPress={() => navigation.navigate('VoteDraft', { voteId })}
      />
      <ConfirmButton
        danger
        icon="delete-outline"
        className="grow"
        words={t('votes.discard', { returnObjects: true })}
        onConfirm={discard}
      />
    </View>
  );
}
