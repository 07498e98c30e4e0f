import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gapsIn, type Takings } from '../../../domain/books';
import { addDays, dayOf, startOf, type Day } from '../../../domain/dates';
import { day as dayRule } from '../../../domain/fields';
import { ClockBox } from '../../components/forms/ClockBox';
import { Labelled } from '../../components/forms/Labelled';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { disputedPayments, openRefunds, takingsOf } from '../../services/books';
import { useExport } from '../bills/books/useExport';
import { Discrepancies } from './Discrepancies';
import { TakingsTable } from './TakingsTable';

const daysShown = 7;

const isWorthShowing = (takings: Takings) =>
  takings.receivedFen > 0 || takings.settledFen > 0 || gapsIn(takings).length > 0;

export function ReconciliationScreen({ navigation, route }: ScreenProps<'Reconciliation'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const today = dayOf(useNow());
  const until = dayRule.safeParse(route.params?.until).data ?? today;
  const days = Array.from({ length: daysShown }, (_, ago) => addDays(until, -ago));
  const takings = useLive(takingsOf(estateId, days));
  const refunds = useLive(openRefunds(estateId));
  const disputed = useLive(disputedPayments(estateId));
  const exporting = useExport('payments');
  const show = (day: Day) => navigation.setParams({ until: day < today ? day : today });

  return (
    <Page broad title={t('books.reconciliation')} actions={[exporting.action]}>
      <Labelled label={t('books.weekEnding')}>
        <View className="max-w-sm flex-row items-center gap-2">
          <View className="flex-1">
            <ClockBox
              mode="date"
              label={t('books.weekEnding')}
              value={startOf(until)}
              onChange={(ms) => show(dayOf(ms))}
            />
          </View>
          <IconButton
            repeats
            icon="chevron-left"
            label={t('books.earlier')}
            onPress={() => show(addDays(until, -daysShown))}
          />
          <IconButton
            repeats
            icon="chevron-right"
            label={t('books.later')}
            disabled={until >= today}
            onPress={() => show(addDays(until, daysShown))}
          />
        </View>
      </Labelled>
      <Loaded live={takings}>
        {(all) => (
          <>
            <Loaded live={refunds} rows={1}>
              {(open) => (
                <Loaded live={disputed} rows={1}>
                  {(wrong) => <Discrepancies takings={all} refunds={open} disputed={wrong} />}
                </Loaded>
              )}
            </Loaded>
            {all.some(isWorthShowing) ? (
              <TakingsTable takings={all.filter(isWorthShowing)} />
            ) : (
              <Message
                icon="event-busy"
                title={t('books.quietWeek')}
                body={t('books.quietWeekBody')}
              />
            )}
            <Text variant="caption" className="px-1">
              {t('books.howCounted')}
            </Text>
          </>
        )}
      </Loaded>
      {exporting.sheet}
    </Page>
  );
}
