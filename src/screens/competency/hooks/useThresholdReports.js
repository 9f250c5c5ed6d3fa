import { useQuery } from '@tanstack/react-query';

import { getCompetencyReportsQuery } from '../../../services/competencyApi';
import { hasThreshold } from '../../../utils/competency';

/** Returns the reports on the thresholds that `userId` has to meet; none until they are loaded. */
export function useThresholdReports(userId) {
  const reports = useQuery(getCompetencyReportsQuery(userId)).data ?? [];
  return reports.filter(hasThreshold);
}
