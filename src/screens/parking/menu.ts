import type { MenuEntry } from '../../navigation/consoleMenu';
import { pendingVehicleCount } from '../../services/parking';

export const parkingMenu: MenuEntry[] = [
  {
    route: 'OfficeVehicles',
    group: 'gates',
    icon: 'directions-car',
    label: 'vehicles.title',
    needs: 'office',
    badge: pendingVehicleCount,
  },
  {
    route: 'OfficeSessions',
    group: 'gates',
    icon: 'local-parking',
    label: 'parking.sessions.title',
    needs: 'office',
  },
  {
    route: 'CarPark',
    group: 'gates',
    icon: 'tune',
    label: 'carPark.title',
    needs: 'office',
  },
];
