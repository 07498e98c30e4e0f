import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { rosterFacts } from '../../../../domain/contracts/households';
import { dayOf } from '../../../../domain/dates';
import { typed } from '../../../../domain/fields';
import type { Household, RosterFacts } from '../../../../domain/households';
import { parseYuan, plainYuan } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { noFacts, parseArea } from '../../../../domain/roster';
import { DayField } from '../../../components/forms/DateFields';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { TextField } from '../../../components/forms/TextField';
import { Toggle } from '../../../components/forms/Toggle';
import { Page } from '../../../components/Page';
import { Panel, SectionTitle } from '../../../components/Panel';
import { UnloadedPage } from '../../../components/UnloadedPage';
import { useFeedback } from '../../../context/feedback';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLive } from '../../../hooks/useLive';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatAddress } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { call } from '../../../services/call';
import { householdById } from '../../../services/households';
import { rosterEntryOf } from '../../../services/roster';

const blankAsNull = z.string().transform((typedText): string | null => typedText.trim() || null);
const { shape } = rosterFacts;
const schema = rosterFacts.extend({
  areaCentiM2: blankAsNull.pipe(typed(parseArea, 'badArea').nullable()).pipe(shape.areaCentiM2),
  ownerName: blankAsNull.pipe(shape.ownerName),
  ownerPhone: blankAsNull.pipe(shape.ownerPhone),
  rateFen: blankAsNull.pipe(typed(parseYuan, 'badRate').nullable()).pipe(shape.rateFen),
});

const asTyped = (hundredths: number | null) => (hundredths === null ? '' : plainYuan(hundredths));

function RosterForm({ household, facts }: { household: Household; facts: RosterFacts }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const { control, submit } = useSchemaForm(schema, {
    areaCentiM2: asTyped(facts.areaCentiM2),
    ownerName: facts.ownerName ?? '',
    ownerPhone: facts.ownerPhone ? formatPhone(facts.ownerPhone) : '',
    rateFen: asTyped(facts.rateFen),
    paidThrough: facts.paidThrough,
  });
  const leave = useLeaveGuard(control);
  const {
    field: { value: paidThrough, onChange: setPaidThrough },
  } = useController({ control, name: 'paidThrough' });

  const save = submit(async (values) => {
    await call('households', 'editRoster', {
      estateId: household.estateId,
      householdId: household.id,
      ...values,
    });
    toast(t('common.saved'));
    leave(navigation.goBack);
  });

  return (
    <Page
      title={formatAddress(household)}
      footer={<SubmitBar control={control} label={t('common.save')} onPress={save} />}
    >
      <SectionTitle>{t('households.relations.owner')}</SectionTitle>
      <Panel>
        <TextField control={control} name="ownerName" label={t('roster.facts.ownerName')} />
        <TextField
          control={control}
          name="ownerPhone"
          label={t('roster.facts.ownerPhone')}
          hint={t('roster.edit.phoneHint')}
          inputMode="tel"
        />
      </Panel>
      <SectionTitle>{t('roster.edit.fees')}</SectionTitle>
      <Panel>
        <TextField
          control={control}
          name="areaCentiM2"
          label={t('roster.edit.area')}
          hint={t('roster.edit.areaHint')}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="rateFen"
          label={t('roster.edit.rate')}
          hint={t('roster.edit.rateHint')}
          inputMode="decimal"
        />
        <Toggle
          label={t('roster.edit.prepaid')}
          on={paidThrough !== null}
          onChange={(on) => setPaidThrough(on ? (facts.paidThrough ?? dayOf(Date.now())) : null)}
        />
        {paidThrough !== null && (
          <DayField
            control={control}
            name="paidThrough"
            label={t('roster.facts.paidThrough')}
            hint={t('roster.edit.paidHint')}
          />
        )}
      </Panel>
    </Page>
  );
}

export function EditRosterScreen({ route }: ScreenProps<'EditRoster'>) {
  const { t } = useTranslation();
  const household = useLive(householdById(route.params.householdId));
  const entry = useLive(rosterEntryOf(route.params.householdId));
  if (household.data && entry.data !== undefined)
    return <RosterForm household={household.data} facts={entry.data ?? noFacts} />;
  return <UnloadedPage title={t('roster.edit.title')} live={household.data ? entry : household} />;
}
