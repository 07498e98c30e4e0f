import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { maxNicknameLength, type User } from '../../../domain/accounts';
import { text } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/modals/Sheet';
import { useFeedback } from '../../context/feedback';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveNickname } from '../../services/accounts';

const schema = z.object({ nickname: text(maxNicknameLength) });

export function NicknameSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { control, submit } = useSchemaForm(schema, { nickname: user.nickname });

  const save = submit(async ({ nickname }) => {
    await saveNickname(user.id, nickname);
    onClose();
    toast(t('common.saved'));
  });

  return (
    <Sheet title={t('accounts.editNickname')} onClose={onClose}>
      <TextField
        control={control}
        name="nickname"
        label={t('accounts.nickname')}
        hint={t('accounts.nicknameHint')}
      />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
