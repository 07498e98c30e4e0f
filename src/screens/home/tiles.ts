import type { ParseKeys } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';

export interface Tile {
  path: string;
  icon: IconName;
  tone: Tone;
  label: ParseKeys;
  /** It works without an active membership. */
  openToAll?: boolean;
}

export const tiles: Tile[] = [
  { path: '/bills', icon: 'receipt-long', tone: 'accent', label: 'bills.title' },
  { path: '/chat', icon: 'forum', tone: 'bad', label: 'chat.title' },
  { path: '/service', icon: 'build', tone: 'good', label: 'tickets.title' },
];
