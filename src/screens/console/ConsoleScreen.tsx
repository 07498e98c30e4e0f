import { useNavigation } from '@react-navigation/native';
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
import { FirstSteps } from './FirstSteps';

const monthsAgo = [5, 4, 3, 2, 1, 0];

function WaitingFigures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { estateId } = useWorkplace();
  const applications = useLive(applicationCount(estateId)).data;
  const openTickets = useLive(openTicketCount(estateId)).data;
  return (
    <>
      <Figure
        icon="how-to-reg"
        tone="accent"
        value={String(applications ?? '–')}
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
    </>
  );
}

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
  const [exporting, issuing] = [useExport('arrears'), useIssueMenu()];
  const totals = overview.data?.totals;
  const shown = totals?.find((each) => each.month === month);
  const hasBooks = Boolean(overview.data?.overdueFen || totals?.some(billedFen));

  return (
    <Page
      broad
      title={wide ? formatMonth(month) : t('console.staff')}
      actions={[exporting.action, issuing.action]}
    >
      <Loaded live={overview} rows={2}>
        {({ overdueFen, householdsInArrears }) => (
          <View className="flex-row flex-wrap gap-3">
            {shown && (
              <Figure
                icon="payments"
                tone="good"
                value={formatYuan(collectedFen(shown))}
                label={t(wide ? 'books.collectedOf' : 'books.collectedOfMonth', {
                  amount: formatYuan(billedFen(shown)),
                  month: formatMonth(month),
                })}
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
            {/* On a phone the tiles below carry these counts. */}
            {wide && <WaitingFigures />}
          </View>
        )}
      </Loaded>
      <FirstSteps>
        <ConsoleSections />
      </FirstSteps>
      {totals && hasBooks && (
        <View className="flex-row flex-wrap gap-3">
          <CollectionChart totals={totals} chosen={month} onChoose={pick} />
          <LargestArrears />
        </View>
      )}
      {exporting.sheet}
      {issuing.sheet}
    </Page>
  );
}
