import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RosterEntry } from '../../../../domain/households';
import { factNames } from '../../../../domain/roster';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Waiting } from '../../../components/Loaded';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import type { Live } from '../../../hooks/useLive';
import { factTexts } from './factText';

interface Props {
  householdId: string;
  entry: Live<RosterEntry | null>;
}

export function RosterPanel({ householdId, entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (entry.data === undefined) return <Waiting live={entry} rows={1} />;

  const texts = factTexts(entry.data);
  return (
    <>
      {factNames.some((name) => texts[name]) ? (
        <Facts facts={factNames.map((name) => [t(`roster.facts.${name}`), texts[name]])} />
      ) : (
        <Panel>
          <Text tone="muted">{t('roster.noEntry')}</Text>
        </Panel>
      )}
      <Button
        kind="soft"
        icon="edit"
        label={t('roster.edit.title')}
        onPress={() => navigation.navigate('EditRoster', { householdId })}
      />
    </>
  );
}
