import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { LogDetail } from './components/LogDetail';
import { useLogPermissions } from './hooks/useLogPermissions';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { PROCEDURE_LOG } from '../../constants/logTypes';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { VERIFICATION_STATUSES } from '../../constants/verification';
import { useLog } from '../../hooks/useLog';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useSession } from '../../hooks/useSession';
import { logReviewStrings, logStrings } from '../../i18n/logs';
import { buildOptions } from '../../utils/collections';
import { getCountedRole } from '../../utils/logs';
import { CompetencySummary } from '../competency/components/CompetencySummary';

function formatRole(log) {
  const role = logStrings.roles[getCountedRole(log)];
  const loggedRole = logStrings.roles[log.role];
  return role === loggedRole ? role : logStrings.formatCorrectedRole(role, loggedRole);
}

export function ProcedureLogScreen({ route }) {
  const { query, log } = useLog(PROCEDURE_LOG.resource, route.params.id);
  if (!log) return <QueryFallbackScreen title={logStrings.procedure} query={query} />;

  return <ProcedureLogDetail key={log.id} log={log} query={query} />;
}

function ProcedureLogDetail({ log, query }) {
  const navigation = useNavigation();
  const { isTrainee } = useSession();
  const { canReview } = useLogPermissions(log);
  const trainees = usePeopleOptions({ role: USER_ROLES.trainee, includesInstitution: true }).people;
  const [correctedRole, setCorrectedRole] = useState(null);
  const verifiedRole = correctedRole ?? log.role;

  const canGiveFeedback =
    !isTrainee &&
    log.status === VERIFICATION_STATUSES.verified &&
    trainees.some((trainee) => trainee.id === log.userId);

  function startFeedback() {
    navigation.navigate(ROUTE_NAMES.startFeedback, {
      subjectId: log.userId,
      topic: log.procedureType,
      observedOn: log.date,
    });
  }

  return (
    <LogDetail
      title={logStrings.procedure}
      logType={PROCEDURE_LOG}
      log={log}
      query={query}
      facts={[{ label: logStrings.role, value: formatRole(log) }]}
      verifiedRole={verifiedRole}
      followUp={
        canGiveFeedback && (
          <Button
            icon="chatbubble-ellipses-outline"
            label={logReviewStrings.giveFeedback}
            onPress={startFeedback}
          />
        )
      }
    >
      {canReview && (
        <ChoiceGroup
          label={logReviewStrings.verifiedRole}
          hint={logReviewStrings.verifiedRoleHint}
          options={buildOptions(logStrings.roles)}
          value={verifiedRole}
          onChange={setCorrectedRole}
        />
      )}
      <CompetencySummary userId={log.userId} procedureTypeId={log.procedureTypeId} />
    </LogDetail>
  );
}
