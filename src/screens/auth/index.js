import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SetupCodeScreen } from './SetupCodeScreen';
import { SignInScreen } from './SignInScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const SIGNED_OUT_ROUTES = [
  { name: ROUTE_NAMES.signIn, component: SignInScreen },
  { name: ROUTE_NAMES.setupCode, component: SetupCodeScreen },
  { name: ROUTE_NAMES.forgotPassword, component: ForgotPasswordScreen },
];
