import { AccountSettingsScreen } from './AccountSettingsScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const settingsFeature = {
  routes: [
    { name: ROUTE_NAMES.accountSettings, component: AccountSettingsScreen },
    { name: ROUTE_NAMES.changePassword, component: ChangePasswordScreen },
  ],
};
