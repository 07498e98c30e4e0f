import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterPreview } from '../../../../domain/roster';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Banner } from '../../../components/Message';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { ProgressBar } from '../../../components/ProgressBar';
import { ProblemList } from '../../../components/sheets/ProblemList';
import { SheetPicker, type PickedSheet } from '../../../components/sheets/SheetPicker';
import { Summary } from '../../../components/Summary';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { currentLanguage } from '../../../i18n';
import { refusalText } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { call } from '../../../services/call';
import { asRefusal } from '../../../services/refusals';
import { saveSheet } from '../../../utils/saveSheet';
import { RosterChanges } from './RosterChanges';

interface Upload {
  sheet?: PickedSheet;
  preview?: RosterPreview;
  failure?: string;
  running?: boolean;
  /** How many rows are imported. */
  done: number;
}

function Guide() {
  const { t } = useTranslation();
  return (
    <Panel>
      {(['required', 'optional', 'preview', 'again'] as const).map((point) => (
        <View key={point} className="flex-row gap-3">
          <Icon name="check" tone="accent" size={20} />
          <Text className="flex-1">{t(`roster.import.guide.${point}`)}</Text>
        </View>
      ))}
    </Panel>
  );
}

export function ImportRosterScreen({ navigation }: ScreenProps<'ImportRoster'>) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { estateId } = useWorkplace();
  const [{ sheet, preview, failure, running, done }, setUpload] = useState<Upload>({ done: 0 });
  const update = (change: Partial<Upload>) => setUpload((before) => ({ ...before, ...change }));
  const fail = (error: unknown) =>
    update({ running: false, failure: refusalText(asRefusal(error)) });
  const count = preview ? preview.added + preview.changed : 0;
  const total = count + (preview?.unchanged ?? 0);
  const title = t('roster.import.title');

  async function saveTemplate() {
    const template = await call('households', 'rosterTemplate', {
      estateId,
      language: currentLanguage(),
    });
    await saveSheet(t('roster.import.templateName'), template.sheet);
  }

  async function check(picked: PickedSheet) {
    setUpload({ sheet: picked, done: 0 });
    await call('households', 'previewRoster', { estateId, sheet: picked.base64 }).then(
      (answer) => update({ preview: answer }),
      fail,
    );
  }

  async function importFrom(from: number, base64: string): Promise<void> {
    update({ done: from, running: from < total, failure: undefined });
    if (from >= total) return;
    const progress = await call('households', 'importRoster', { estateId, sheet: base64, from });
    return importFrom(progress.done, base64);
  }

  async function start({ base64 }: PickedSheet) {
    const question = {
      title: t('roster.import.confirmTitle', { count }),
      body: t('roster.import.confirmBody'),
      action: t('roster.import.confirm'),
    };
    if (failure || (await confirm(question))) await importFrom(done, base64).catch(fail);
  }

  if (running) {
    return (
      <Page title={title}>
        <Summary
          icon="upload-file"
          tone="accent"
          title={t('roster.import.progress', { done, total })}
          detail={t('roster.import.keepOpen')}
        />
        <Panel>
          <ProgressBar label={title} share={done / total} />
        </Panel>
      </Page>
    );
  }
  if (done > 0 && done === total) {
    return (
      <Page title={title}>
        <Summary
          icon="check-circle"
          tone="good"
          title={t('roster.import.done', { count })}
          detail={t('roster.import.next')}
        />
        <Button icon="print" label={t('slips.title')} onPress={() => navigation.replace('Slips')} />
        <Button
          kind="soft"
          label={t('roster.import.seeHouseholds')}
          onPress={() => navigation.popTo('Households')}
        />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      footer={
        sheet &&
        count > 0 && (
          <Button
            needsNetwork
            label={failure ? t('roster.import.resume') : t('roster.import.start', { count })}
            onPress={() => start(sheet)}
          />
        )
      }
    >
      <SheetPicker name={sheet?.name} onPick={check} onTemplate={saveTemplate} />
      {failure ? <Banner icon="error-outline" tone="bad" text={failure} /> : null}
      {!preview && <Guide />}
      {preview &&
        (preview.problemCount > 0 ? (
          <ProblemList {...preview} />
        ) : (
          <RosterChanges preview={preview} />
        ))}
    </Page>
  );
}
