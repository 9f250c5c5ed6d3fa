import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestDevice } from './testDevice';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { createServices } from '../../src/createServices';
import { ServicesContext } from '../../src/hooks/useServices';

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders `element` with the app's services and theme, outside any screen. Returns the services. */
export function renderComponent(element, adapterOverrides) {
  const services = createServices(createTestDevice(undefined, adapterOverrides));
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <ThemeProvider>{element}</ThemeProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  return services;
}
