import { useTranslation } from 'react-i18next';
import { fileTypes } from '../../../domain/files';
import { sumOf, type Vote, type VoteResult } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { downloadText } from '../../services/files';
import { saveFile } from '../../utils/localFiles';
import { OptionBars, TurnoutBar } from './Bars';
import { Hash } from './Hash';

interface Props {
  vote: Pick<Vote, 'options' | 'households'>;
  result: VoteResult;
}

export function FinalResult({ vote, result }: Props) {
  const { t } = useTranslation();
  if (result.state === 'broken') {
    return (
      <Panel>
        <Message
          icon="link-off"
          tone="bad"
          title={t('votes.broken.title')}
          body={t('votes.broken.body')}
        />
      </Panel>
    );
  }
  return (
    <>
      <SectionTitle>{t('votes.results.final')}</SectionTitle>
      <Panel>
        <OptionBars options={vote.options} counts={result.counts} />
        <TurnoutBar ballots={sumOf(result.counts)} households={vote.households} />
      </Panel>
    </>
  );
}

export function PublishedRecord({ result }: { result: VoteResult | null }) {
  const { t } = useTranslation();
  if (result?.state !== 'counted') return null;
  const { record, recordHash, lastHash } = result;
  const download = async () =>
    saveFile(record.name, await downloadText(record.id), fileTypes.record);
  return (
    <>
      <SectionTitle>{t('votes.record.title')}</SectionTitle>
      <Panel>
        <Text tone="muted">{t('votes.record.body')}</Text>
        <Hash label={t('votes.record.hash')} hash={recordHash} />
        <Hash label={t('votes.record.lastHash')} hash={lastHash} />
        <Button
          kind="soft"
          icon="download"
          needsNetwork
          label={t('votes.record.download')}
          onPress={download}
        />
      </Panel>
    </>
  );
}
