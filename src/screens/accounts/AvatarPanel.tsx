import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '../../../domain/accounts';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Portrait } from '../../components/Portrait';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { usePicturePicker } from '../../hooks/usePicturePicker';
import { refusalText } from '../../i18n/format';
import { call, newId } from '../../services/call';
import { upload } from '../../services/files';
import { asRefusal } from '../../services/refusals';

export function AvatarPanel({ user }: { user: User }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [share, setShare] = useState<number | null>(null);

  async function save(avatarId: string | null) {
    await call('accounts', 'setAvatar', { avatarId });
    toast(t('common.saved'));
  }

  const picker = usePicturePicker(1, ([picture]) => {
    if (!picture) return;
    setShare(0);
    void upload({ ...picture, purpose: 'avatar', uploadId: newId() }, setShare)
      .then(({ id }) => save(id))
      .catch((error) => toast(refusalText(asRefusal(error)), { tone: 'bad' }))
      .finally(() => setShare(null));
  });

  return (
    <Panel>
      <View className="flex-row items-center gap-4">
        <Portrait size="large" userId={user.id} nickname={user.nickname} avatarId={user.avatarId} />
        <Text variant="caption" className="flex-1">
          {t('accounts.avatar.hint')}
        </Text>
      </View>
      {share === null ? (
        <View className="flex-row flex-wrap gap-2">
          {picker.available && (
            <Button
              needsNetwork
              kind="soft"
              icon="add-a-photo"
              label={t('accounts.avatar.change')}
              onPress={picker.open}
              className="grow"
            />
          )}
          {user.avatarId ? (
            <Button
              needsNetwork
              kind="plain"
              label={t('accounts.avatar.remove')}
              onPress={() => save(null)}
              className="grow"
            />
          ) : null}
        </View>
      ) : (
        <ProgressBar label={t('files.uploading')} share={share} />
      )}
      {picker.sheet}
    </Panel>
  );
}
