import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useStore } from 'zustand';

import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import { filterPermittedRoutes } from './permissions';
import { SessionEffects } from './SessionEffects';
import { FONTS } from '../constants/designTokens';
import { ROUTE_NAMES } from '../constants/routeNames';
import { useDesignTokens } from '../hooks/useDesignTokens';
import { useServices } from '../hooks/useServices';
import { SignedInUserContext } from '../hooks/useSession';
import { SIGNED_OUT_ROUTES } from '../screens/auth';

const Stack = createStackNavigator();
// Screens draw their own header. With 'float', a card mounts no empty container for one.
const STACK_OPTIONS = { headerShown: false, headerMode: 'float', cardStyle: { flex: 1 } };
const SIGNED_IN_ROUTES = [
  { name: ROUTE_NAMES.tabs, component: MainTabs },
  ...FEATURES.flatMap((feature) => feature.routes),
];

function buildNavigationTheme({ isDark, colors, tones }) {
  const font = { fontFamily: FONTS.semibold, fontWeight: 'normal' };
  return {
    dark: isDark,
    colors: {
      primary: tones.accent.text,
      background: colors.page,
      card: colors.card,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.buttonFill,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

export function AppNavigator({ navigationRef }) {
  const tokens = useDesignTokens();
  const { isRestoring, user } = useStore(useServices().sessionStore);
  if (isRestoring) return null;

  const routes = user ? filterPermittedRoutes(SIGNED_IN_ROUTES, user) : SIGNED_OUT_ROUTES;

  return (
    <SignedInUserContext value={user}>
      {/* The key unmounts every screen of a session at once, without a closing animation. */}
      <NavigationContainer
        key={user?.id}
        ref={navigationRef}
        theme={buildNavigationTheme(tokens)}
        onReady={SplashScreen.hide}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {routes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {user && <SessionEffects />}
      </NavigationContainer>
    </SignedInUserContext>
  );
}
