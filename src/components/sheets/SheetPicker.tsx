import { fromUint8Array } from 'js-base64';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sheetLimits, xlsxType } from '../../../domain/sheets';
import { bytesAt } from '../../utils/localFiles';
import { pickDocument } from '../../utils/pickers';
import { Button } from '../Button';
import { TintedIcon } from '../Icon';
import { Panel } from '../Panel';
import { Text } from '../Text';

// Android and Windows each have their own name for a CSV file.
const sheetTypes = [
  xlsxType,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export interface PickedSheet {
  name: string;
  base64: string;
}

interface Props {
  /** The file that is chosen now. */
  name?: string;
  /** The button shows progress until its promise settles. */
  onPick: (sheet: PickedSheet) => unknown;
  onTemplate: () => unknown;
}

export function SheetPicker({ name, onPick, onTemplate }: Props) {
  const { t } = useTranslation();

  async function pick() {
    const file = await pickDocument(sheetTypes, sheetLimits.bytes);
    if (file) await onPick({ name: file.name, base64: fromUint8Array(await bytesAt(file.uri)) });
  }

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <TintedIcon name="table-chart" tone="good" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{name ?? t('sheets.none')}</Text>
          <Text variant="caption">{t('sheets.limits')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          needsNetwork
          kind={name ? 'soft' : 'filled'}
          icon="upload-file"
          label={t(name ? 'sheets.chooseAnother' : 'sheets.choose')}
          onPress={pick}
          className="max-w-full grow"
        />
        <Button
          needsNetwork
          kind="soft"
          icon="download"
          label={t('sheets.template')}
          onPress={onTemplate}
          className="max-w-full grow"
        />
      </View>
    </Panel>
  );
}
