import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { Message } from '../../../components/Message';
import { Panel, SectionTitle } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { TablePage } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { formatMoment } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { billRunsOf, feePlansOf } from '../../../services/billRuns';
import { planRow, runLooks, runRow, sizeOf } from './runRow';

export function BillRunsScreen({ navigation }: ScreenProps<'BillRuns'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const plans = useLive(feePlansOf(estateId));
  const runs = useLive(billRunsOf(estateId));
  const newPlan = { label: t('billRuns.plan.new'), onPress: () => navigation.navigate('FeePlan') };

  return (
    <TablePage
      title={t('billRuns.title')}
      actions={[{ icon: 'add', primary: true, ...newPlan }]}
      header={
        <>
          <Loaded live={plans} rows={1}>
            {(all) =>
              all.length > 0 ? (
                all.map((plan) => (
                  <Row
                    key={plan.id}
                    {...planRow(plan)}
                    onPress={() => navigation.navigate('RunPlan', { planId: plan.id })}
                  />
                ))
              ) : (
                <Panel>
                  <Message
                    {...runLooks.plan}
                    title={t('billRuns.plan.emptyTitle')}
                    body={t('billRuns.plan.emptyBody')}
                    action={newPlan}
                  />
                </Panel>
              )
            }
          </Loaded>
          <SectionTitle>{t('billRuns.runs')}</SectionTitle>
        </>
      }
      live={runs}
      empty={{ icon: 'history', title: t('billRuns.emptyTitle'), body: t('billRuns.emptyBody') }}
      columns={[
        { title: t('bills.fields.title'), share: 2, cell: (run) => run.title },
        { title: t('billRuns.source'), cell: (run) => t(`billRuns.kinds.${run.kind}`) },
        { title: t('billRuns.started'), share: 1.3, cell: (run) => formatMoment(run.startedAt) },
        { title: t('common.status'), cell: (run) => <Tag {...runRow(run).tag} /> },
        {
          title: t('books.billCount'),
          share: 0.6,
          alignEnd: true,
          cell: (run) => String(sizeOf(run).count),
        },
        { title: t('common.total'), share: 1.2, alignEnd: true, cell: (run) => runRow(run).value },
      ]}
      row={(run) => ({
        ...runRow(run),
        onPress: () => navigation.navigate('BillRun', { runId: run.id }),
      })}
    />
  );
}
