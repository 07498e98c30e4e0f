import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Refusal } from '../../../domain/errors';
import type { StoredFile } from '../../../domain/files';
import { refusalText } from '../../i18n/format';
import { fileUrl, upload, type Upload } from '../../services/files';
import { asRefusal } from '../../services/refusals';
import { TintedIcon } from '../Icon';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Picture } from './Picture';

/** A form's attachment: on its way, or stored. */
export type Attachment = Upload | StoredFile;

export const isStored = (attachment: Attachment) => 'id' in attachment;

function useUpload(attachment: Attachment, onStored: (file: StoredFile) => void) {
  const [share, setShare] = useState(0);
  const [failure, setFailure] = useState<Refusal | null>(null);

  async function send() {
    if (isStored(attachment)) return;
    await upload(attachment, setShare).then(onStored, (error) => setFailure(asRefusal(error)));
  }
  const start = useEffectEvent(send);
  useEffect(() => void start(), []);

  function retry() {
    setFailure(null);
    return send();
  }
  return { share, failure, retry };
}

interface Props {
  attachment: Attachment;
  label: string;
  onStored: (file: StoredFile) => void;
  onRemove: () => void;
}

/** One attachment of a form, which uploads itself. */
export function AttachmentRow({ attachment, label, onStored, onRemove }: Props) {
  const { t } = useTranslation();
  const { share, failure, retry } = useUpload(attachment, onStored);
  const stored = isStored(attachment);

  return (
    <View className="flex-row items-center gap-3 rounded-control border border-line bg-surface p-2">
      {attachment.name ? (
        <TintedIcon name="picture-as-pdf" tone="bad" size="tile" />
      ) : (
        <Picture
          uri={stored ? fileUrl(attachment.id, 'thumbnail') : attachment.uri}
          className="h-[52px] w-[52px] rounded-xl"
        />
      )}
      <View className="flex-1 gap-1.5">
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        {failure && (
          <Text role="alert" variant="caption" tone="bad">
            {refusalText(failure)}
          </Text>
        )}
        {!stored && !failure && <ProgressBar label={t('files.uploading')} share={share} />}
      </View>
      {failure && <IconButton icon="refresh" label={t('common.retry')} onPress={retry} />}
      <IconButton icon="close" label={t('files.remove', { label })} onPress={onRemove} />
    </View>
  );
}
