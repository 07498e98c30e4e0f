import { useState } from 'react';
import { startOf, wallClock } from '../../../domain/dates';
import { useLook } from '../../context/look';
import { typeface } from '../typeface';
import type { ClockBoxProps } from './DateFields';
import { useBoxClass, useBoxTextClass } from './TextBox';

/** The browser's own date or time picker, read as the estate's time. */
export function ClockBox({ mode, label, value, onChange, invalid }: ClockBoxProps) {
  const shown = {
    date: wallClock(value).format('YYYY-MM-DD'),
    time: wallClock(value).format('HH:mm'),
  };
  // Half-typed text is no time yet, and must not be overwritten while it is being typed.
  const [typing, setTyping] = useState<string | null>(null);

  function change(text: string) {
    setTyping(text);
    const { date, time }: typeof shown = { ...shown, [mode]: text };
    if (/^20\d\d-/.test(date) && time) onChange(startOf(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typing ?? shown[mode]}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setTyping(null)}
      className={`w-full ${useBoxClass(invalid)} ${useBoxTextClass()}`}
      style={{ ...typeface, colorScheme: useLook().scheme }}
    />
  );
}
