import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { waitsToOpen, type Vote } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { useFeedback } from '../../context/feedback';
import { formatFullMoment } from '../../i18n/format';
import { call } from '../../services/call';

export function OpenButton({ vote, now }: { vote: Vote; now: number }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { id: voteId, estateId, savedAt } = vote;
  const when = waitsToOpen(vote, now) ? 'later' : 'now';

  async function open() {
    const question = {
      title: t(`votes.open.${when}.question`, { moment: formatFullMoment(vote.opensAt) }),
      body: t('votes.open.warning', { moment: formatFullMoment(vote.closesAt) }),
      action: t(`votes.open.${when}.action`),
    };
    if (!(await confirm(question))) return;
    await call('votes', 'open', { estateId, voteId, savedAt });
    toast(t(`votes.open.${when}.done`));
  }

  return <Button needsNetwork label={t(`votes.open.${when}.action`)} onPress={open} />;
}

export function DraftActions({ vote: { id: voteId, estateId } }: { vote: Vote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();

  async function discard() {
    const question = {
      title: t('votes.discard.title'),
      body: t('votes.discard.body'),
      action: t('votes.discard.action'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await call('votes', 'discardDraft', { estateId, voteId });
    toast(t('votes.discard.done'));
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
      <Button
        kind="softDanger"
        icon="delete-outline"
        needsNetwork
        className="grow"
        label={t('votes.discard.action')}
        onPress={discard}
      />
    </View>
  );
}
