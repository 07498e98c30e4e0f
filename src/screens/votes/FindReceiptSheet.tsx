import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { receiptFields } from '../../../domain/contracts/votes';
import { parseReceipt, type Vote } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/Message';
import { Sheet } from '../../components/modals/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { findReceipt } from '../../services/ballots';

export function FindReceiptSheet({ vote, onClose }: { vote: Vote; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm(receiptFields, { receiptHash: '' });
  const typed = parseReceipt(useWatch({ control, name: 'receiptHash' }));
  const [answer, setAnswer] = useState<{
    receiptHash: string;
    outcome: 'counted' | 'stored' | 'missing';
  }>();

  const find = submit(async ({ receiptHash }) => {
    const where = vote.result?.state === 'counted' ? 'counted' : 'stored';
    setAnswer({ receiptHash, outcome: (await findReceipt(vote, receiptHash)) ? where : 'missing' });
  });

  return (
    <Sheet title={t('votes.find.title')} onClose={onClose}>
      <TextField
        control={control}
        name="receiptHash"
        label={t('votes.receipt')}
        hint={t('votes.find.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={find}
      />
      <FormError control={control} />
      {answer?.receiptHash === typed && (
        <Banner
          icon={answer.outcome === 'missing' ? 'search-off' : 'check-circle'}
          tone={answer.outcome === 'missing' ? 'bad' : 'good'}
          text={t(`votes.find.${answer.outcome}`)}
        />
      )}
      <Button needsNetwork label={t('votes.find.submit')} onPress={find} />
    </Sheet>
  );
}
