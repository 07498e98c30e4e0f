import { useTranslation } from 'react-i18next';
import { TablePage } from '../../../components/TablePage';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { allArrears } from '../../../services/books';
import { useArrearsTable } from './useArrearsTable';
import { useExport } from './useExport';

export function ArrearsScreen() {
  const { t } = useTranslation();
  const live = useLive(allArrears(useWorkplace().estateId));
  const { columns, row, remind } = useArrearsTable();
  const exporting = useExport('arrears');
  const reminding = {
    icon: 'notifications-active',
    primary: true,
    label: t('books.remind.action'),
    onPress: remind,
  } as const;

  return (
    <>
      <TablePage
        title={t('books.reports.arrears')}
        actions={live.data?.length ? [exporting.action, reminding] : [exporting.action]}
        live={live}
        empty={{
          icon: 'task-alt',
          tone: 'good',
          title: t('books.noArrears'),
          body: t('books.noArrearsBody'),
        }}
        columns={columns}
        row={row}
      />
      {exporting.sheet}
    </>
  );
}
