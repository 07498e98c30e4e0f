import type { ParseKeys } from 'i18next';
import { hasRole, type EstateRole } from '../../domain/access';
import type { IconName } from '../components/Icon';
import { useWorkplace } from '../context/place';
import { useLive } from '../hooks/useLive';
import { billMenu } from '../screens/bills/menu';
import { chatMenu } from '../screens/chat/menu';
import { consoleMenu } from '../screens/console/menu';
import { doorMenu } from '../screens/doors/menu';
import { householdMenu } from '../screens/households/menu';
import { noticeMenu } from '../screens/notices/menu';
import { parkingMenu } from '../screens/parking/menu';
import { paymentMenu } from '../screens/payments/menu';
import { postingMenu } from '../screens/postings/menu';
import { shopMenu } from '../screens/shop/menu';
import { ticketMenu } from '../screens/tickets/menu';
import { voteMenu } from '../screens/votes/menu';
import type { Source } from '../services/live/sources';
import { useAccess } from '../stores/session';
import type { RouteParams } from './routes';

const groups = ['today', 'residents', 'money', 'gates', 'estate', 'shop'] as const;

export interface MenuEntry {
  route: keyof RouteParams;
  group: (typeof groups)[number];
  icon: IconName;
  label: ParseKeys;
  needs: EstateRole;
  /** How many things wait there. */
  badge?: (estateId: string) => Source<number>;
}

const rankOf = ({ group, needs }: MenuEntry) =>
  groups.indexOf(group) * 2 + Number(needs === 'manager');

const menu: MenuEntry[] = [
  // Within a group, entries keep this order, with the manager's own last.
  ...consoleMenu,
  ...householdMenu,
  ...billMenu,
  ...doorMenu,
  ...parkingMenu,
  ...paymentMenu,
  ...postingMenu,
  ...noticeMenu,
  ...voteMenu,
  ...shopMenu,
  ...ticketMenu,
  ...chatMenu,
].sort((a, b) => rankOf(a) - rankOf(b));

/** The console screens that this person may open in an estate. */
export function useConsoleMenu(estateId: string) {
  const access = useAccess();
  return menu.filter(({ needs }) => hasRole(access, estateId, needs));
}

export const startsGroup = (entries: MenuEntry[], index: number) =>
  entries[index]?.group !== entries[index - 1]?.group;

export function useMenuBadge({ badge }: Pick<MenuEntry, 'badge'>) {
  const { estateId } = useWorkplace();
  return useLive(badge?.(estateId) ?? null).data ?? 0;
}
