import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { liveStep, phaseAt, sumOf, type Turnout, type Vote } from '../../../domain/votes';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { i18n } from '../../i18n';
import { turnoutOf } from '../../services/votes';
import { OptionBars, TurnoutBar } from './Bars';
import { FinalResult } from './FinalResult';

/** Why the counts are hidden, or what they cover. */
function explanation(vote: Vote, { counts }: Turnout, now: number) {
  const { t } = i18n;
  if (phaseAt(vote, now) === 'counting') return t('votes.results.counting');
  if (vote.showResults === 'afterClose') return t('votes.results.hidden');
  if (!counts) return t('votes.results.notYet', { first: 2 * liveStep });
  return t('votes.results.inSteps', { shown: sumOf(counts), step: liveStep });
}

/** The same for residents and for the office. */
export function Results({ vote, now }: { vote: Vote; now: number }) {
  const { t } = useTranslation();
  const live = useLive(vote.result ? null : turnoutOf(vote.id));
  if (vote.result) return <FinalResult vote={vote} result={vote.result} />;
  return (
    <>
      <SectionTitle>{t('votes.results.soFar')}</SectionTitle>
      <Loaded live={live} rows={1}>
        {(turnout) => (
          <Panel>
            {turnout.counts && <OptionBars options={vote.options} counts={turnout.counts} />}
            <View className="flex-row gap-2">
              <Icon name="lock-outline" tone="muted" size={18} />
              <Text variant="caption" className="flex-1">
                {explanation(vote, turnout, now)}
              </Text>
            </View>
            <TurnoutBar ballots={turnout.ballots} households={vote.households} />
          </Panel>
        )}
      </Loaded>
    </>
  );
}
