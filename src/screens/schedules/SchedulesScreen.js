import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/common';

export function SchedulesScreen() {
  return <Screen isTab title={commonStrings.tabs.schedules} />;
}
