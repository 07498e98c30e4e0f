import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Evidence } from '../../../domain/ballots';
import { exclusionOf, phaseAt, type Vote } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { TintedIcon } from '../../components/Icon';
import { Banner } from '../../components/Message';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { formatAddress } from '../../i18n/format';
import { BallotPaper } from './BallotPaper';
import { Hash } from './Hash';
import { OptionList } from './Options';

function Voted({ voteId, receiptHash }: { voteId: string; receiptHash: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <TintedIcon name="task-alt" tone="good" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {t('votes.ballot.voted')}
          </Text>
          <Text variant="caption">{formatAddress(useHome())}</Text>
        </View>
      </View>
      <Hash label={t('votes.receipt')} hash={receiptHash} />
      <Text variant="caption">{t('votes.ballot.receiptHint')}</Text>
      <Button
        kind="soft"
        icon="verified-user"
        label={t('votes.check.mine')}
        onPress={() => navigation.navigate('CheckBallot', { voteId })}
      />
    </Panel>
  );
}

/** The household's receipt, its ballot paper, or why it has neither. */
export function HouseholdBallot({ vote, now, receipt }: { vote: Vote; now: number } & Evidence) {
  const { t } = useTranslation();
  const exclusion = exclusionOf(useHome(), vote);
  if (!receipt && !exclusion && phaseAt(vote, now) === 'open') return <BallotPaper vote={vote} />;
  return (
    <>
      {receipt ? (
        <Voted voteId={vote.id} receiptHash={receipt.receiptHash} />
      ) : (
        <Banner
          icon="info-outline"
          tone="sky"
          text={t(exclusion ? `refusals.${exclusion}` : 'votes.ballot.missed')}
        />
      )}
      {!vote.result && <OptionList options={vote.options} />}
    </>
  );
}
