import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../../hooks/useSession';
import { milestoneStrings } from '../../../i18n/milestones';
import { getMilestoneReportQuery } from '../../../services/milestonesApi';

/** `selfLabel` names the ratings that `userId` gave themselves. */
export function useMilestoneReport(userId) {
  const isOwnReport = useSession().user.id === userId;
  const query = useQuery(getMilestoneReportQuery(userId));

  return {
    query,
    report: query.data,
    isOwnReport,
    selfLabel: isOwnReport ? milestoneStrings.you : milestoneStrings.self,
  };
}
