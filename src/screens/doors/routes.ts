import type { RouteTable } from '../../navigation/routeTable';
import { DoorEventsScreen } from './DoorEventsScreen';
import { DoorHistoryScreen } from './DoorHistoryScreen';
import { EditDoorScreen } from './EditDoorScreen';
import { GuardScreen } from './GuardScreen';
import { NewPassScreen } from './NewPassScreen';
import { OfficeDoorsScreen } from './OfficeDoorsScreen';
import { PassScreen } from './PassScreen';

export type DoorRoutes = {
  DoorHistory: undefined;
  NewPass: undefined;
  Pass: { passId: string };
  Guard: undefined;
  OfficeDoors: undefined;
  EditDoor: { doorId?: string } | undefined;
  DoorEvents: { doorId?: string } | undefined;
};

export const doorRoutes: RouteTable<DoorRoutes> = {
  DoorHistory: { screen: DoorHistoryScreen, path: 'door/history' },
  NewPass: { screen: NewPassScreen, path: 'door/new-pass', needs: 'home' },
  Pass: { screen: PassScreen, path: 'door/passes/:passId', needs: 'home' },
  Guard: { screen: GuardScreen, path: 'office/gate', needs: 'staff' },
  OfficeDoors: { screen: OfficeDoorsScreen, path: 'office/doors', needs: 'office' },
  EditDoor: { screen: EditDoorScreen, path: 'office/door', needs: 'office' },
  DoorEvents: { screen: DoorEventsScreen, path: 'office/door-events', needs: 'office' },
};
