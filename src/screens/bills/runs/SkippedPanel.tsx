import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Skipped, SkipReason } from '../../../../domain/billRuns';
import { Panel, SectionTitle } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { formatAddress } from '../../../i18n/format';

const needAttention: SkipReason[] = ['noArea', 'tooLarge', 'billedOtherwise'];

/** Who gets no bill from a run, and why. */
export function SkippedPanel({ skipped }: { skipped: Skipped[] }) {
  const { t } = useTranslation();
  if (skipped.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('billRuns.notBilled')}</SectionTitle>
      <Panel>
        {skipped.map(({ reason, count, first }) => (
          <View key={reason} className="gap-0.5">
            <Text variant="strong" tone={needAttention.includes(reason) ? 'warning' : 'ink'}>
              {t(`billRuns.skips.${reason}`, { households: count })}
            </Text>
            <Text variant="caption">
              {first.map(formatAddress).join(t('billRuns.separator'))}
              {count > first.length ? ' …' : ''}
            </Text>
          </View>
        ))}
      </Panel>
    </>
  );
}
