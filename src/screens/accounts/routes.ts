import type { RouteTable } from '../../navigation/routeTable';
import { AccountScreen } from './AccountScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';

export type AccountRoutes = {
  Account: undefined;
  ChangePhone: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const accountRoutes: RouteTable<AccountRoutes> = {
  Account: { screen: AccountScreen, path: 'me/account' },
  ChangePhone: { screen: ChangePhoneScreen, path: 'me/account/phone' },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'me/account/delete' },
  Privacy: { screen: PrivacyScreen, path: 'privacy' },
};
