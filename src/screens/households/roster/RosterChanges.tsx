import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { factNames, type RosterChange, type RosterPreview } from '../../../../domain/roster';
import { Banner } from '../../../components/Message';
import { Panel, SectionTitle } from '../../../components/Panel';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatAddress } from '../../../i18n/format';
import { factTexts } from './factText';

const tones = { added: 'good', changed: 'warning', unchanged: 'muted' } as const;
const outcomes = ['added', 'changed', 'unchanged'] as const;

function Change({ change }: { change: RosterChange }) {
  const { t } = useTranslation();
  const [before, after] = [factTexts(change.before), factTexts(change.changes)];
  const names = factNames.filter((name) => after[name]);
  const outcome = change.isNew ? 'added' : 'changed';
  const lines = names.map((name) =>
    t('roster.labelled', {
      label: t(`roster.facts.${name}`),
      value: [before[name], after[name]].filter(Boolean).join(' → '),
    }),
  );
  return (
    <Panel>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">{formatAddress(change)}</Text>
          <Tag label={t(`roster.import.${outcome}`)} tone={tones[outcome]} />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          {lines.map((line) => (
            <Text key={line} variant="caption" className="max-w-full">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </Panel>
  );
}

/** What an import would do. */
export function RosterChanges({ preview }: { preview: RosterPreview }) {
  const { t } = useTranslation();
  const unshown = preview.added + preview.changed - preview.shown.length;
  return (
    <>
      <Panel className="flex-row flex-wrap">
        {outcomes.map((outcome) => (
          <View key={outcome} accessible className="grow items-center">
            <Text variant="headline" tone={tones[outcome]}>
              {t('roster.number', { count: preview[outcome] })}
            </Text>
            <Text variant="caption">{t(`roster.import.${outcome}`)}</Text>
          </View>
        ))}
      </Panel>
      {preview.ignored.length > 0 && (
        <Banner
          icon="info-outline"
          tone="warning"
          text={t('roster.import.ignored', { headings: preview.ignored.join(' · ') })}
        />
      )}
      {preview.shown.length === 0 ? (
        <Banner icon="check-circle" tone="good" text={t('roster.import.nothing')} />
      ) : (
        <SectionTitle>{t('roster.import.changes')}</SectionTitle>
      )}
      {preview.shown.map((change) => (
        <Change key={change.id} change={change} />
      ))}
      {unshown > 0 && (
        <Text tone="muted" className="text-center">
          {t('roster.import.more', { count: unshown })}
        </Text>
      )}
    </>
  );
}
