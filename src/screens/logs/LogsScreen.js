import { useState } from 'react';

import { PatientLogList } from './components/PatientLogList';
import { ProcedureLogList } from './components/ProcedureLogList';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SegmentPanel } from '../../components/SegmentPanel';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useToday } from '../../hooks/useCurrentTime';
import { commonStrings } from '../../i18n/common';
import { logStrings } from '../../i18n/logs';
import { buildOptions } from '../../utils/collections';
import { DutyHoursSegment } from '../dutyHours/components/DutyHoursSegment';

const SEGMENT_OPTIONS = buildOptions({ ...logStrings.segments, dutyHours: logStrings.dutyHours });

const FORM_ROUTE_NAMES = {
  procedures: ROUTE_NAMES.procedureLogForm,
  patients: ROUTE_NAMES.patientLogForm,
  dutyHours: ROUTE_NAMES.dutyEntryForm,
};

// Constant elements, so that a switch renders none of the lists again.
const LISTS = {
  procedures: <ProcedureLogList />,
  patients: <PatientLogList />,
  dutyHours: <DutyHoursSegment />,
};

export function LogsScreen({ navigation }) {
  const [segment, setSegment] = useState('procedures');
  const today = useToday();

  return (
    // A tab stays mounted overnight. The key renews its "Today" and "This week" labels.
    <Screen
      key={today}
      isTab
      title={commonStrings.tabs.logs}
      headerRight={
        <Button
          isSmall
          icon="add"
          label={logStrings.add}
          aria-label={logStrings.addLabels[segment]}
          onPress={() => navigation.navigate(FORM_ROUTE_NAMES[segment])}
        />
      }
      toolbar={<SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />}
    >
      {SEGMENT_OPTIONS.map(({ value }) => (
        <SegmentPanel key={value} isActive={value === segment}>
          {LISTS[value]}
        </SegmentPanel>
      ))}
    </Screen>
  );
}
