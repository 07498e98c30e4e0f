import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { megabyte, type StoredFile } from '../../../domain/files';
import { fileUrl } from '../../services/files';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Picture } from './Picture';
import { PictureViewer } from './PictureViewer';

const formatSize = (bytes: number) =>
  bytes < megabyte ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / megabyte).toFixed(1)} MB`;

/** Thumbnails that open the viewer, and documents that open in the phone's own reader. */
export function Attachments({ files }: { files: StoredFile[] }) {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState<number | null>(null);
  const pictureIds = files.filter(({ kind }) => kind === 'picture').map(({ id }) => id);
  const documents = files.filter(({ kind }) => kind !== 'picture');

  return (
    <>
      {pictureIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {pictureIds.map((id, index) => (
            <Tappable
              key={id}
              role="button"
              aria-label={t('files.pictureOf', { number: index + 1, total: pictureIds.length })}
              onPress={() => setViewing(index)}
              className="active:opacity-70"
            >
              <Picture
                uri={fileUrl(id, 'thumbnail')}
                className="h-[88px] w-[88px] rounded-control"
              />
            </Tappable>
          ))}
        </View>
      )}
      {documents.map(({ id, kind, name, bytes }) => (
        <Row
          key={id}
          icon={kind === 'pdf' ? 'picture-as-pdf' : 'description'}
          tone={kind === 'pdf' ? 'bad' : 'sky'}
          title={name}
          detail={formatSize(bytes)}
          onPress={() => Linking.openURL(fileUrl(id))}
        />
      ))}
      {viewing !== null && (
        <PictureViewer fileIds={pictureIds} first={viewing} onClose={() => setViewing(null)} />
      )}
    </>
  );
}
