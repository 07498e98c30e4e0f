import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { RunPreview } from '../../../../domain/billRuns';
import { formatYuan } from '../../../../domain/money';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { Toggle } from '../../../components/forms/Toggle';
import { Banner, Message } from '../../../components/Message';
import { Sheet } from '../../../components/modals/Sheet';
import { GradientPanel, Panel, SectionTitle } from '../../../components/Panel';
import { ProblemList } from '../../../components/sheets/ProblemList';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatAddress, formatDay, formatMoment } from '../../../i18n/format';
import { SkippedPanel } from './SkippedPanel';

function Sample({ sample }: Pick<RunPreview, 'sample'>) {
  const { t } = useTranslation();
  return (
    <Panel>
      {sample.map(({ title, items, dueDate, totalFen, ...address }, index) => (
        <View key={index} className="gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong">{formatAddress(address)}</Text>
            <Text variant="strong">{formatYuan(totalFen)}</Text>
          </View>
          <Text variant="caption">
            {[
              ...new Set([title, ...items.map(({ name }) => name)]),
              t('bills.due', { day: formatDay(dueDate) }),
            ].join(' · ')}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const consent = z.object({ despiteTwin: z.boolean() });

interface Props {
  preview: RunPreview;
  onStart: (despiteTwin: boolean) => Promise<void>;
  onClose: () => void;
}

/** What a run would issue, with the button that starts it. */
export function PreviewSheet({ preview, onStart, onClose }: Props) {
  const { t } = useTranslation();
  const { control, setValue, submit } = useSchemaForm(consent, { despiteTwin: false });
  const despiteTwin = useWatch({ control, name: 'despiteTwin' });
  const { count, totalFen, sample, skipped, twin, problemCount } = preview;

  if (problemCount > 0 || count === 0) {
    return (
      <Sheet title={t('billRuns.preview.title')} onClose={onClose}>
        {problemCount > 0 ? (
          <ProblemList {...preview} />
        ) : (
          <>
            {skipped.some(({ reason }) => reason === 'noArea') ? (
              <Message
                icon="square-foot"
                tone="warning"
                {...t('billRuns.preview.noAreas', { returnObjects: true })}
              />
            ) : (
              <Message
                icon="task-alt"
                tone="good"
                title={t('billRuns.preview.nobody')}
                body={t('refusals.nothingToBill')}
              />
            )}
            <SkippedPanel skipped={skipped} />
          </>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={t('billRuns.preview.title')} onClose={onClose}>
      <GradientPanel tone="accent">
        <View>
          <Text tone="white">{t('bills.count', { count })}</Text>
          <Text variant="display" tone="white" maxFontSizeMultiplier={1}>
            {formatYuan(totalFen)}
          </Text>
        </View>
      </GradientPanel>
      <SkippedPanel skipped={skipped} />
      <SectionTitle>{t('billRuns.preview.sample')}</SectionTitle>
      <Sample sample={sample} />
      {twin && (
        <>
          <Banner
            icon="warning-amber"
            tone="warning"
            text={t('billRuns.preview.twin', {
              title: twin.title,
              moment: formatMoment(twin.startedAt),
            })}
          />
          <Toggle
            label={t('billRuns.preview.despiteTwin')}
            on={despiteTwin}
            onChange={(on) => setValue('despiteTwin', on)}
          />
        </>
      )}
      <FormError control={control} />
      <Button
        needsNetwork
        disabled={twin !== null && !despiteTwin}
        label={t('billRuns.preview.start', { count })}
        onPress={submit((given) => onStart(given.despiteTwin))}
      />
    </Sheet>
  );
}
