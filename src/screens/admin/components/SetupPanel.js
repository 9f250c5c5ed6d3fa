import { useNavigation } from '@react-navigation/native';

import { ActionPanel } from '../../../components/ActionPanel';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { checklistStrings } from '../../../i18n/admin';

/** Leads from Home to the setup checklist on the Admin tab. */
export function SetupPanel() {
  const navigation = useNavigation();

  return (
    <ActionPanel
      eyebrow={checklistStrings.panelEyebrow}
      title={checklistStrings.title}
      subtitle={checklistStrings.panelHint}
      action={{
        label: checklistStrings.panelAction,
        onPress: () => navigation.navigate(ROUTE_NAMES.admin),
      }}
    />
  );
}
