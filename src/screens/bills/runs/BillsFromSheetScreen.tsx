import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usualDaysToPay } from '../../../../domain/bills';
import { sheetRunFields } from '../../../../domain/contracts/billRuns';
import { addDays, dayOf, monthOf } from '../../../../domain/dates';
import { DayField } from '../../../components/forms/DateFields';
import { SelectField } from '../../../components/forms/Select';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { TextField } from '../../../components/forms/TextField';
import { Page } from '../../../components/Page';
import { Panel, SectionTitle } from '../../../components/Panel';
import { SheetPicker, type PickedSheet } from '../../../components/sheets/SheetPicker';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { currentLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routeTable';
import { call } from '../../../services/call';
import { saveSheet } from '../../../utils/saveSheet';
import { periodsAround } from '../periods';
import { useRunPreview } from './useRunPreview';

export function BillsFromSheetScreen({ route }: ScreenProps<'BillsFromSheet'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const now = useNow();
  const [file, setFile] = useState<PickedSheet>();
  const { control, submit } = useSchemaForm(sheetRunFields, {
    title: route.params?.title ?? '',
    period: route.params?.period ?? monthOf(now),
    dueDate: addDays(dayOf(now), usualDaysToPay),
  });
  const preview = useRunPreview(useLeaveGuard(control));

  async function saveTemplate() {
    const { base64 } = await call('bills', 'sheetTemplate', {
      estateId,
      language: currentLanguage(),
    });
    await saveSheet(t('billRuns.sheet.templateName'), base64);
  }

  return (
    <Page
      title={t('billRuns.ways.sheet.title')}
      footer={
        <SubmitBar
          control={control}
          disabled={!file}
          label={t('billRuns.preview.action')}
          onPress={submit(
            (fields) => file && preview.show({ kind: 'sheet', ...fields, base64: file.base64 }),
          )}
        />
      }
    >
      <SheetPicker name={file?.name} onPick={setFile} onTemplate={saveTemplate} />
      <Text variant="caption" className="px-1">
        {t('billRuns.sheet.columns')}
      </Text>
      <SectionTitle>{t('billRuns.sheet.defaults')}</SectionTitle>
      <Panel>
        <TextField
          control={control}
          name="title"
          label={t('bills.fields.title')}
          hint={t('billRuns.sheet.titleHint')}
        />
        <SelectField
          control={control}
          name="period"
          label={t('bills.fields.period')}
          hint={t('billRuns.sheet.onceHint')}
          options={periodsAround(now)}
        />
        <DayField
          control={control}
          name="dueDate"
          label={t('bills.fields.dueDate')}
          hint={t('billRuns.sheet.dueHint')}
        />
      </Panel>
      {preview.sheet}
    </Page>
  );
}
