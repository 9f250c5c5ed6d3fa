import { ThresholdBar } from './ThresholdBar';
import { competencyStrings } from '../../../i18n/competency';
import { useThresholdReports } from '../hooks/useThresholdReports';

/** The progress of `userId` toward one threshold, once it is known. */
export function ProcedureProgress({ userId, procedureTypeId }) {
  const report = useThresholdReports(userId).find(
    (item) => item.procedureTypeId === procedureTypeId,
  );
  if (!report) return null;

  const caption = competencyStrings.formatProgress(
    report.verifiedCountsByRole.performed,
    report.requiredCount,
  );
  return <ThresholdBar report={report} caption={caption} />;
}
