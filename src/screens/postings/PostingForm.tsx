import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postingFields } from '../../../domain/contracts/postings';
import { postingCategories, postingLimits, type Posting } from '../../../domain/postings';
import { Button } from '../../components/Button';
import { attachments, AttachmentsField } from '../../components/forms/AttachmentsField';
import { ChipsField } from '../../components/forms/Chips';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/Message';
import { Sheet } from '../../components/modals/Sheet';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { call, newId } from '../../services/call';
import { PostingText } from './PostingText';

const schema = postingFields.extend({ attachments });

interface Props {
  title: string;
  /** The posting that this one corrects. */
  original?: Posting | null;
}

export function PostingForm({ title, original }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const { estateId } = useWorkplace();
  const now = useNow();
  const [postingId] = useState(newId);
  const [previewed, setPreviewed] = useState<Posting | null>(null);
  const { control, submit } = useSchemaForm(schema, {
    category: original?.category ?? 'other',
    title: original?.title ?? '',
    body: original?.body ?? '',
    attachments: [],
  });
  const leave = useLeaveGuard(control);

  const preview = submit((fields) =>
    setPreviewed({
      ...fields,
      id: postingId,
      estateId,
      supersedesId: original?.id ?? null,
      correctedById: null,
      vote: null,
      authorId: null,
      publishedAt: now,
    }),
  );

  async function publish(posting: Posting) {
    const question = {
      title: t('postings.compose.confirmTitle'),
      body: t('postings.compose.confirmBody'),
      action: t('postings.compose.confirm'),
    };
    if (!(await confirm(question))) return;
    const fileIds = posting.attachments.map(({ id }) => id);
    await call('postings', 'publish', { ...posting, postingId, fileIds });
    setPreviewed(null);
    toast(t('postings.compose.done'));
    leave(() => navigation.dispatch(StackActions.replace('OfficePosting', { postingId })));
  }

  return (
    <Page
      title={title}
      footer={
        <SubmitBar
          control={control}
          needsNetwork={false}
          icon="visibility"
          label={t('postings.compose.preview')}
          onPress={preview}
        />
      }
    >
      {original && (
        <Banner
          icon="history"
          tone="accent"
          text={t('postings.compose.correcting', { title: original.title })}
        />
      )}
      <Panel>
        <ChipsField
          control={control}
          name="category"
          label={t('postings.fields.category')}
          options={postingCategories.map((value) => ({
            value,
            label: t(`postings.categories.${value}`),
          }))}
        />
        <TextField control={control} name="title" label={t('postings.fields.title')} />
        <TextField
          control={control}
          name="body"
          label={t('postings.fields.body')}
          hint={t('postings.compose.bodyHint')}
          multiline
          className="h-52"
        />
        <AttachmentsField
          control={control}
          name="attachments"
          label={t('common.optional', { label: t('postings.fields.attachments') })}
          hint={t('postings.compose.attachmentsHint', { max: postingLimits.attachments })}
          purpose="posting"
          max={postingLimits.attachments}
        />
      </Panel>
      {previewed && (
        <Sheet title={t('postings.compose.preview')} onClose={() => setPreviewed(null)}>
          <PostingText posting={previewed} />
          <Button
            needsNetwork
            label={t('postings.compose.publish')}
            onPress={() => publish(previewed)}
          />
          <Button
            kind="plain"
            label={t('common.discard.keep')}
            onPress={() => setPreviewed(null)}
          />
        </Sheet>
      )}
    </Page>
  );
}
