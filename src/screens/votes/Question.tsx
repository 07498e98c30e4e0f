import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPublic, type Vote } from '../../../domain/votes';
import { Facts } from '../../components/Facts';
import { Icon } from '../../components/Icon';
import { GradientPanel, Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatFullMoment } from '../../i18n/format';
import { formatBuildings } from '../notices/audience';
import { voteRow } from './voteRow';

export function Question({ vote, now }: { vote: Vote; now: number }) {
  const { icon, detail, tone } = voteRow(vote, now);
  return (
    <>
      <GradientPanel tone={tone === 'bad' ? 'bad' : 'accent'}>
        <Text role="heading" aria-level={2} variant="title" tone="white" selectable>
          {vote.question}
        </Text>
        <View className="flex-row items-center gap-2">
          <Icon name={icon} tone="white" size={18} />
          <Text variant="label" tone="white" className="flex-1">
            {detail}
          </Text>
        </View>
      </GradientPanel>
      {vote.description ? (
        <Panel>
          <Text selectable>{vote.description}</Text>
        </Panel>
      ) : null}
    </>
  );
}

export function Terms({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const hasOpening = vote.timed || isPublic(vote);
  return (
    <>
      <SectionTitle>{t('votes.rules')}</SectionTitle>
      <Facts
        facts={[
          [t('votes.fields.buildings'), formatBuildings(vote.buildings)],
          [t('votes.fields.voters'), t(`votes.voters.${vote.voters}`)],
          [t('votes.fields.showResults'), t(`votes.showResults.${vote.showResults}`)],
          [
            t('votes.fields.opensAt'),
            hasOpening ? formatFullMoment(vote.opensAt) : t('votes.draft.byHand'),
          ],
          [t('votes.fields.closesAt'), formatFullMoment(vote.closesAt)],
        ]}
      />
    </>
  );
}
