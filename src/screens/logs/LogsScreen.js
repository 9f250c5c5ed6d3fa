import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/common';

export function LogsScreen() {
  return <Screen isTab title={commonStrings.tabs.logs} />;
}
