import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { SPACE } from '../../../constants/designTokens';
import { PATIENT_LOG, PROCEDURE_LOG } from '../../../constants/logTypes';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { syncQueueStrings } from '../../../i18n/syncQueue';
import { SYNC_STATES, getFailure } from '../../../sync/queueRules';
import { formatDateRange, formatTimeOrDate } from '../../../utils/dates';
import { formatShiftTitle } from '../../../utils/dutyHours';
import { getLogTitle } from '../../../utils/logs';
import { joinDetails } from '../../../utils/text';

const { formatSavedAt, formatDeletedAt } = syncQueueStrings;

const PRESENTATIONS = {
  [RESOURCES.evaluations]: {
    icon: 'create-outline',
    tone: 'accent',
    formRouteName: ROUTE_NAMES.evaluation,
    formatTitle: ({ title, subjectName }) => joinDetails(title, subjectName),
  },
  [RESOURCES.procedureLogs]: { ...PROCEDURE_LOG, formatTitle: getLogTitle },
  [RESOURCES.patientLogs]: { ...PATIENT_LOG, formatTitle: getLogTitle },
  [RESOURCES.dutyEntries]: {
    icon: 'time-outline',
    tone: 'info',
    formRouteName: ROUTE_NAMES.dutyEntryForm,
    formatTitle: formatShiftTitle,
  },
  [RESOURCES.leavePeriods]: {
    icon: 'airplane-outline',
    tone: 'success',
    formRouteName: ROUTE_NAMES.leaveForm,
    formatTitle: ({ startDate, endDate }) => formatDateRange(startDate, endDate),
  },
};

export function QueuedRecordRow({ record }) {
  const navigation = useNavigation();
  const { icon, tone, formRouteName, formatTitle } = PRESENTATIONS[record.resource];
  const { isDelete, savedAt, preview, payload } = record.writes.at(-1);
  const failure = getFailure(record);

  const resourceName = syncQueueStrings.resources[record.resource];
  const formatChange = isDelete ? formatDeletedAt : formatSavedAt;
  const openForm = isDelete
    ? undefined
    : () => navigation.navigate(formRouteName, { id: record.id });

  return (
    <View style={failure && styles.failed}>
      <ListRow
        icon={icon}
        tone={tone}
        title={formatTitle({ ...preview, ...payload }) || resourceName}
        subtitle={joinDetails(resourceName, formatChange(formatTimeOrDate(savedAt)))}
        trailing={<SyncBadge syncState={failure ? SYNC_STATES.failed : SYNC_STATES.local} />}
        onPress={openForm}
      />
      {failure && <SyncFailureNotice recordId={record.id} failure={failure} onEdit={openForm} />}
    </View>
  );
}

const styles = StyleSheet.create({ failed: { paddingBottom: SPACE.md } });
