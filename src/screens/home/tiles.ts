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
  { path: '/door', icon: 'meeting-room', tone: 'good', label: 'doors.title' },
  { path: '/parking', icon: 'local-parking', tone: 'sky', label: 'parking.title' },
  { path: '/postings', icon: 'campaign', tone: 'warning', label: 'postings.title' },
  { path: '/votes', icon: 'how-to-vote', tone: 'violet', label: 'votes.title' },
  { path: '/chat', icon: 'forum', tone: 'bad', label: 'chat.title' },
  { path: '/service', icon: 'build', tone: 'good', label: 'tickets.title' },
  { path: '/shop', icon: 'storefront', tone: 'warning', label: 'shop.title', openToAll: true },
];
