import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reports, type Report } from '../../../../domain/books';
import { reportFields } from '../../../../domain/contracts/bills';
import { dayOf, monthOf } from '../../../../domain/dates';
import { Button } from '../../../components/Button';
import { ChipsField } from '../../../components/forms/Chips';
import { DayField } from '../../../components/forms/DateFields';
import { FormError } from '../../../components/forms/FormError';
import { Sheet } from '../../../components/modals/Sheet';
import type { TopAction } from '../../../components/TopBar';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { currentLanguage } from '../../../i18n';
import { call } from '../../../services/call';
import { saveSheet } from '../../../utils/saveSheet';

function ExportSheet({ first, onClose }: { first: Report; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const now = useNow();
  const today = dayOf(now);
  const { control, submit } = useSchemaForm(reportFields, {
    report: first,
    from: `${monthOf(now)}-01`,
    to: today,
  });
  const report = useWatch({ control, name: 'report' });
  const dated = report !== 'arrears';

  const save = submit(async (fields) => {
    const input = { ...fields, estateId, language: currentLanguage() };
    const { base64, rowCount } = await call('bills', 'exportReport', input);
    const days = dated ? `${fields.from}_${fields.to}` : today;
    await saveSheet(`${t(`books.reports.${report}`)}_${days}`, base64);
    onClose();
    toast(t('books.exported', { count: rowCount }));
  });

  return (
    <Sheet title={t('books.export')} onClose={onClose}>
      <ChipsField
        control={control}
        name="report"
        label={t('books.report')}
        hint={t(`books.reportHints.${report}`)}
        options={reports.map((value) => ({ value, label: t(`books.reports.${value}`) }))}
      />
      {dated && <DayField control={control} name="from" label={t('books.from')} />}
      {dated && <DayField control={control} name="to" label={t('books.to')} />}
      <FormError control={control} />
      <Button needsNetwork icon="download" label={t('books.saveXlsx')} onPress={save} />
    </Sheet>
  );
}

/** Exports a report, starting from the given one. Give the page the `action`, and render the `sheet`. */
export function useExport(first: Report) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const action: TopAction = {
    icon: 'download',
    label: t('books.export'),
    onPress: () => setOpen(true),
  };
  return { action, sheet: open && <ExportSheet first={first} onClose={() => setOpen(false)} /> };
}
