import { useEffect, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { because } from '../../../domain/errors';
import { fileTypes, type UploadPurpose } from '../../../domain/files';
import { usePicturePicker } from '../../hooks/usePicturePicker';
import { newId } from '../../services/call';
import { pickDocument, type LocalFile } from '../../utils/pickers';
import { Button } from '../Button';
import { AttachmentRow, isStored, type Attachment } from '../files/AttachmentRow';
import { Labelled, type FieldProps } from './Labelled';

/** The schema of an `AttachmentsField`. It gives the stored files, once all have arrived. */
export const attachments = z
  .array(z.custom<Attachment>())
  .refine((all) => all.every(isStored), because('stillUploading'))
  .transform((all) => all.filter(isStored));

const keyOf = (attachment: Attachment) =>
  isStored(attachment) ? attachment.id : attachment.uploadId;

export function AttachmentsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  purpose,
  max,
}: FieldProps<Input, Output> & { purpose: UploadPurpose; max: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const all: Attachment[] = field.value;

  // Uploads end in their own time, so each change starts from the latest list.
  const latest = useRef(all);
  useEffect(() => void (latest.current = all));
  const change = (edit: (list: Attachment[]) => Attachment[]) =>
    field.onChange((latest.current = edit(latest.current)));
  const replace = (key: string, ...others: Attachment[]) =>
    change((list) => list.flatMap((each) => (keyOf(each) === key ? others : [each])));
  const add = (picked: LocalFile[]) =>
    change((list) => [...list, ...picked.map((file) => ({ ...file, purpose, uploadId: newId() }))]);

  const picker = usePicturePicker(max - all.length, add, { withViewfinder: purpose === 'ticket' });
  const takesPdf = purpose === 'posting';
  if (!picker.available && !takesPdf && all.length === 0) return null;

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      {all.map((attachment, index) => (
        <AttachmentRow
          key={keyOf(attachment)}
          attachment={attachment}
          label={attachment.name || t('files.pictureOf', { number: index + 1, total: all.length })}
          onStored={(file) => replace(keyOf(attachment), file)}
          onRemove={() => replace(keyOf(attachment))}
        />
      ))}
      {all.length < max && (
        <View className="flex-row flex-wrap gap-2">
          {picker.available && (
            <Button
              kind="soft"
              icon="add-a-photo"
              label={t('files.addPicture')}
              onPress={picker.open}
              className="grow"
            />
          )}
          {takesPdf && (
            <Button
              kind="soft"
              icon="picture-as-pdf"
              label={t('files.addPdf')}
              onPress={() => pickDocument([fileTypes.pdf]).then((file) => file && add([file]))}
              className="grow"
            />
          )}
        </View>
      )}
      {picker.sheet}
    </Labelled>
  );
}
