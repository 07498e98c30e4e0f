import type { Invitation } from '../../../domain/links';
import type { RouteTable } from '../../navigation/routeTable';
import { ApprovalsScreen } from './ApprovalsScreen';
import { HouseholdScreen } from './HouseholdScreen';
import { HouseholdsScreen } from './HouseholdsScreen';
import { JoinEstateScreen } from './JoinEstateScreen';
import { MyHouseholdScreen } from './MyHouseholdScreen';
import { EditRosterScreen } from './roster/EditRosterScreen';
import { ImportRosterScreen } from './roster/ImportRosterScreen';
import { SlipsScreen } from './slips/SlipsScreen';
import { AuditLogScreen } from './team/AuditLogScreen';
import { EstateSettingsScreen } from './team/EstateSettingsScreen';
import { TeamScreen } from './team/TeamScreen';

export type HouseholdRoutes = {
  JoinEstate: Partial<Invitation> | undefined;
  MyHousehold: undefined;
  Approvals: undefined;
  Households: undefined;
  Household: { householdId: string };
  EditRoster: { householdId: string };
  ImportRoster: undefined;
  Slips: undefined;
  Team: undefined;
  AuditLog: undefined;
  EstateSettings: undefined;
};

export const householdRoutes: RouteTable<HouseholdRoutes> = {
  JoinEstate: { screen: JoinEstateScreen, path: 'join' },
  MyHousehold: { screen: MyHouseholdScreen, path: 'me/household', needs: 'home' },
  Approvals: { screen: ApprovalsScreen, path: 'office/approvals', needs: 'office' },
  Households: { screen: HouseholdsScreen, path: 'office/households', needs: 'office' },
  Household: { screen: HouseholdScreen, path: 'office/households/:householdId', needs: 'office' },
  EditRoster: {
    screen: EditRosterScreen,
    path: 'office/households/:householdId/roster',
    needs: 'office',
  },
  ImportRoster: { screen: ImportRosterScreen, path: 'office/import-households', needs: 'office' },
  Slips: { screen: SlipsScreen, path: 'office/slips', needs: 'office' },
  Team: { screen: TeamScreen, path: 'office/team', needs: 'manager' },
  AuditLog: { screen: AuditLogScreen, path: 'office/audit-log', needs: 'manager' },
  EstateSettings: { screen: EstateSettingsScreen, path: 'office/settings', needs: 'manager' },
};
