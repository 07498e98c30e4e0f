import type { Invitation } from '../../../domain/links';
import type { RouteTable } from '../../navigation/routeTable';
import { ApprovalsScreen } from './ApprovalsScreen';
import { HouseholdScreen } from './HouseholdScreen';
import { HouseholdsScreen } from './HouseholdsScreen';
import { JoinEstateScreen } from './JoinEstateScreen';

export type HouseholdRoutes = {
  JoinEstate: Partial<Invitation> | undefined;
  Approvals: undefined;
  Households: undefined;
  Household: { householdId: string };
};

export const householdRoutes: RouteTable<HouseholdRoutes> = {
  JoinEstate: { screen: JoinEstateScreen, path: 'join' },
  Approvals: { screen: ApprovalsScreen, path: 'office/approvals', needs: 'office' },
  Households: { screen: HouseholdsScreen, path: 'office/households', needs: 'office' },
  Household: { screen: HouseholdScreen, path: 'office/households/:householdId', needs: 'office' },
};
