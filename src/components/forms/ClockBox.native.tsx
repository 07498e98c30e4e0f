import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dayOf, estateTimeZone } from '../../../domain/dates';
import { useLook } from '../../context/look';
import { formatDay, formatTime } from '../../i18n/format';
import { Button } from '../Button';
import { Sheet } from '../modals/Sheet';
import type { ClockBoxProps } from './DateFields';
import { PickerBox } from './PickerBox';

/** The phone's own date or time picker, set to the estate's zone. */
export function ClockBox({ mode, value, onChange, ...box }: ClockBoxProps) {
  const { t, i18n } = useTranslation();
  const { scheme } = useLook();
  const [open, setOpen] = useState(false);
  const picker = {
    mode,
    value: new Date(value),
    timeZoneName: estateTimeZone,
    onValueChange: (_: unknown, picked: Date) => onChange(picked.getTime()),
  };

  return (
    <>
      <PickerBox
        {...box}
        icon={mode === 'date' ? 'event' : 'schedule'}
        shown={mode === 'date' ? formatDay(dayOf(value)) : formatTime(value)}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
            : setOpen(true)
        }
      />
      {open && (
        <Sheet title={box.label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language}
            themeVariant={scheme}
          />
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
