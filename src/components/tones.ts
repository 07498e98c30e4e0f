import palette from '../../palette.json';
import { useLook } from '../context/look';

/** A colour that has a tint to sit on. */
export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'sky' | 'violet' | 'muted';
export type InkTone = Tone | 'ink' | 'white' | 'filled' | 'filled-bad';

export const inkClasses: Record<InkTone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
  filled: 'text-filled',
  'filled-bad': 'text-filled-bad',
  accent: 'text-accent',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
  sky: 'text-sky',
  violet: 'text-violet',
};

export const tintClasses: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  warning: 'bg-warning-tint',
  bad: 'bg-bad-tint',
  sky: 'bg-sky-tint',
  violet: 'bg-violet-tint',
  muted: 'bg-raised',
};

/** The soft indigo shadow of whatever floats above a screen. */
export const floatingShadow = { boxShadow: `0 8px 24px ${palette.fixed.glow}` };

/** The least size of anything that can be tapped. */
export const useTargetClass = () =>
  useLook().largeText ? 'min-h-[60px] min-w-[60px]' : 'min-h-11 min-w-11';
