import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterPermittedRoutes } from './permissions';
import { Icon } from '../components/Icon';
import { TEXT_VARIANTS } from '../constants/designTokens';
import { USER_ROLES } from '../constants/roles';
import { ROUTE_NAMES } from '../constants/routeNames';
import { useDesignTokens } from '../hooks/useDesignTokens';
import { useSession } from '../hooks/useSession';
import { commonStrings } from '../i18n/common';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { SchedulesScreen } from '../screens/schedules/SchedulesScreen';

const TAB_BAR_HEIGHT = 58;
const Tabs = createBottomTabNavigator();
const { tabs: labels } = commonStrings;

const TAB_ROUTES = [
  { name: ROUTE_NAMES.home, component: HomeScreen, label: labels.home, icon: 'home' },
  { name: ROUTE_NAMES.logs, component: LogsScreen, label: labels.logs, icon: 'clipboard' },
  {
    name: ROUTE_NAMES.schedules,
    component: SchedulesScreen,
    label: labels.schedules,
    icon: 'calendar',
  },
  {
    name: ROUTE_NAMES.admin,
    component: AdminScreen,
    label: labels.admin,
    icon: 'shield-checkmark',
    requiredRole: USER_ROLES.admin,
  },
];

export function MainTabs() {
  const { user } = useSession();
  const { colors, tones } = useDesignTokens();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: tones.accent.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_VARIANTS.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {filterPermittedRoutes(TAB_ROUTES, user).map(({ name, component, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
