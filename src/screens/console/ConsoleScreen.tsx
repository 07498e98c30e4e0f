import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { billedFen, collectedFen } from '../../../domain/books';
import { addMonths, monthOf } from '../../../domain/dates';
import { formatYuan } from '../../../domain/money';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMonth } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { overviewOf } from '../../services/books';
import { applicationCount } from '../../services/households';
import { openTicketCount } from '../../services/tickets';
import { CollectionChart } from '../bills/books/CollectionChart';
import { LargestArrears } from '../bills/books/LargestArrears';
import { useExport } from '../bills/books/useExport';
import { useIssueMenu } from '../bills/useIssueMenu';
import { ConsoleSections } from './ConsoleSections';
import { Figure } from './Figure';

const monthsAgo = [5, 4, 3, 2, 1, 0];

export function ConsoleScreen({ navigation }: ScreenProps<'Console'>) {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const thisMonth = monthOf(useNow());
  const [picked, pick] = useState<string>();
  const month = picked ?? thisMonth;
  const overview = useLive(
    overviewOf(
      estateId,
      monthsAgo.map((ago) => addMonths(thisMonth, -ago)),
    ),
  );
  const waiting = useLive(applicationCount(estateId)).data;
  const openTickets = useLive(openTicketCount(estateId)).data;
  const [exporting, issuing] = [useExport('arrears'), useIssueMenu()];
  const shown = overview.data?.totals.find((totals) => totals.month === month);

  return (
    <Page
      broad
      title={wide ? formatMonth(month) : t('console.staff')}
      actions={[exporting.action, issuing.action]}
    >
      <Loaded live={overview} rows={2}>
        {({ overdueFen, householdsInArrears, totals }) => (
          <>
            <View className="flex-row flex-wrap gap-3">
              {shown && (
                <Figure
                  icon="payments"
                  tone="good"
                  value={formatYuan(collectedFen(shown))}
                  label={t('books.collectedOf', { amount: formatYuan(billedFen(shown)) })}
                  onPress={() => navigation.navigate('OfficePayments')}
                />
              )}
              <Figure
                icon="schedule"
                tone="bad"
                value={formatYuan(overdueFen)}
                label={t('books.overdueIn', { count: householdsInArrears })}
                onPress={() => navigation.navigate('Arrears')}
              />
              <Figure
                icon="how-to-reg"
                tone="accent"
                value={String(waiting ?? '–')}
                label={t('households.approvals.waiting')}
                onPress={() => navigation.navigate('Approvals')}
              />
              <Figure
                icon="build"
                tone="warning"
                value={String(openTickets ?? '–')}
                label={t('console.openTickets')}
                onPress={() => navigation.navigate('OfficeTickets')}
              />
            </View>
            <View className="flex-row flex-wrap gap-3">
              <CollectionChart totals={totals} chosen={month} onChoose={pick} />
              <LargestArrears />
            </View>
          </>
        )}
      </Loaded>
      <ConsoleSections />
      {exporting.sheet}
      {issuing.sheet}
    </Page>
  );
}
