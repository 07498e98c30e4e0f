import type { RouteTable } from '../../navigation/routeTable';
import { CarParkScreen } from './barrier/CarParkScreen';
import { OfficeSessionsScreen } from './OfficeSessionsScreen';
import { OfficeVehiclesScreen } from './vehicles/OfficeVehiclesScreen';
import { ParkingScreen } from './ParkingScreen';
import { ParkingSessionScreen } from './ParkingSessionScreen';

export type ParkingRoutes = {
  Parking: undefined;
  ParkingSession: { sessionId: string };
  OfficeVehicles: undefined;
  OfficeSessions: undefined;
  CarPark: undefined;
};

export const parkingRoutes: RouteTable<ParkingRoutes> = {
  Parking: { screen: ParkingScreen, path: 'parking', needs: 'home' },
  ParkingSession: { screen: ParkingSessionScreen, path: 'parking/:sessionId', needs: 'home' },
  OfficeVehicles: { screen: OfficeVehiclesScreen, path: 'office/vehicles', needs: 'office' },
  OfficeSessions: { screen: OfficeSessionsScreen, path: 'office/parking', needs: 'office' },
  CarPark: { screen: CarParkScreen, path: 'office/car-park', needs: 'office' },
};
