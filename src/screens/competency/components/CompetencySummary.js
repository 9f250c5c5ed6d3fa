import { ProcedureProgress } from './ProcedureProgress';
import { LinkRow } from '../../../components/LinkRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { competencyStrings } from '../../../i18n/competency';
import { useThresholdReports } from '../hooks/useThresholdReports';

/** Links to the report of `userId`, with their progress on `procedureTypeId` or on all types. */
export function CompetencySummary({ userId, procedureTypeId }) {
  const reports = useThresholdReports(userId);
  if (reports.length === 0) return null;

  const metCount = reports.filter((report) => report.isThresholdMet).length;
  return (
    <RowGroup>
      <LinkRow
        icon="ribbon-outline"
        tone="success"
        title={competencyStrings.progress}
        routeName={ROUTE_NAMES.competencyReport}
        params={{ userId, procedureTypeId }}
      >
        {procedureTypeId ? (
          <ProcedureProgress userId={userId} procedureTypeId={procedureTypeId} />
        ) : (
          <ProgressBar
            label={competencyStrings.allProcedures}
            value={metCount}
            max={reports.length}
            color="success"
            caption={competencyStrings.formatMetCount(metCount, reports.length)}
          />
        )}
      </LinkRow>
    </RowGroup>
  );
}
