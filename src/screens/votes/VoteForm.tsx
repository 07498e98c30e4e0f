import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { voteFields } from '../../../domain/contracts/votes';
import { dayMs, dayOf, hourMs, startOf } from '../../../domain/dates';
import { everyBuilding } from '../../../domain/notices';
import { resultRules, voterKinds, type Vote } from '../../../domain/votes';
import { CheckChipsField } from '../../components/forms/CheckChipsField';
import { ChipsField } from '../../components/forms/Chips';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/Message';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { call, newId } from '../../services/call';
import { MomentField } from './MomentField';
import { OptionFields } from './OptionFields';

const blankVote = (today: number): z.input<typeof voteFields> => ({
  question: '',
  description: '',
  options: ['', ''],
  buildings: [everyBuilding],
  voters: 'members',
  showResults: 'afterClose',
  timed: false,
  opensAt: today + dayMs + 9 * hourMs,
  closesAt: today + 7 * dayMs + 20 * hourMs,
});

export function VoteForm({ title, draft }: { title: string; draft?: Vote | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const buildings = useBuildingOptions(estateId);
  const today = startOf(dayOf(useNow()));
  const [voteId] = useState(() => draft?.id ?? newId());
  const form = useSchemaForm(voteFields, draft ?? blankVote(today));
  const { control } = form;
  const leave = useLeaveGuard(control);
  const [timed, showResults = 'afterClose'] = useWatch({ control, name: ['timed', 'showResults'] });

  const save = form.submit(async (fields) => {
    await call('votes', 'saveDraft', { ...fields, estateId, voteId });
    toast(t('votes.draft.saved'));
    leave(() =>
      navigation.dispatch(StackActions[draft ? 'popTo' : 'replace']('OfficeVote', { voteId })),
    );
  });

  return (
    <Page
      title={title}
      footer={<SubmitBar control={control} label={t('votes.draft.save')} onPress={save} />}
    >
      {draft?.status === 'scheduled' && (
        <Banner icon="schedule" tone="warning" text={t('votes.draft.unschedules')} />
      )}
      <Panel>
        <TextField control={control} name="question" label={t('votes.fields.question')} />
        <TextField
          control={control}
          name="description"
          label={t('common.optional', { label: t('votes.fields.description') })}
          multiline
        />
      </Panel>
      <SectionTitle>{t('votes.fields.options')}</SectionTitle>
      <Panel>
        <OptionFields form={form} />
      </Panel>
      <SectionTitle>{t('votes.rules')}</SectionTitle>
      <Panel>
        <CheckChipsField
          control={control}
          name="buildings"
          label={t('votes.fields.buildings')}
          all={everyBuilding}
          options={[{ value: everyBuilding, label: t('notices.audiences.estate') }, ...buildings]}
        />
        <ChipsField
          control={control}
          name="voters"
          label={t('votes.fields.voters')}
          hint={t('votes.draft.votersHint')}
          options={voterKinds.map((value) => ({ value, label: t(`votes.voters.${value}`) }))}
        />
        <ChipsField
          control={control}
          name="showResults"
          label={t('votes.fields.showResults')}
          hint={t(`votes.draft.resultHints.${showResults}`)}
          options={resultRules.map((value) => ({ value, label: t(`votes.showResults.${value}`) }))}
        />
        <ChipsField
          control={control}
          name="timed"
          label={t('votes.draft.start')}
          options={[
            { value: false, label: t('votes.draft.byHand') },
            { value: true, label: t('votes.draft.timed') },
          ]}
        />
        {timed && (
          <MomentField control={control} name="opensAt" label={t('votes.fields.opensAt')} />
        )}
        <MomentField control={control} name="closesAt" label={t('votes.fields.closesAt')} />
      </Panel>
    </Page>
  );
}
