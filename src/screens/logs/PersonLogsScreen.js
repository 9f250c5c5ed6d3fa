import { useState } from 'react';

import { PatientLogList } from './components/PatientLogList';
import { ProcedureLogList } from './components/ProcedureLogList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { commonStrings } from '../../i18n/common';
import { logStrings } from '../../i18n/logs';
import { buildOptions } from '../../utils/collections';

const SEGMENT_OPTIONS = buildOptions(logStrings.segments);

export function PersonLogsScreen({ route }) {
  const { userId, displayName } = route.params;
  const [segment, setSegment] = useState('procedures');

  return (
    <Screen
      eyebrow={displayName}
      title={commonStrings.tabs.logs}
      toolbar={<SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />}
    >
      {segment === 'procedures' ? (
        <ProcedureLogList userId={userId} />
      ) : (
        <PatientLogList userId={userId} />
      )}
    </Screen>
  );
}
