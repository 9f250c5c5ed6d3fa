// What the summary's screen and PDF both state.
import { summaryStrings } from '../../i18n/reports';
import { hasThreshold } from '../../utils/competency';
import { formatRoles } from '../../utils/people';
import { formatPercentage, joinDetails } from '../../utils/text';
import { hasLevel } from '../milestones/milestoneFigures';

export function describeTrainee(trainee) {
  return joinDetails(trainee.programName, formatRoles(trainee));
}

export function describeDutyTotals({ hours, shiftCount }) {
  return shiftCount > 0
    ? summaryStrings.formatDutyTotals(hours, shiftCount)
    : summaryStrings.noDutyHours;
}

export function describeAttendance({ attendedCount, expectedCount }) {
  return expectedCount > 0
    ? summaryStrings.formatAttended(attendedCount, expectedCount)
    : summaryStrings.noConferences;
}

/** Returns each subcompetency that has a rating in the period, merged with that rating. */
export function listRatedSubcompetencies({ subcompetencies, milestones }) {
  return (milestones?.ratings ?? [])
    .map((rating, index) => ({ ...subcompetencies[index], ...rating }))
    .filter((rated) => hasLevel(rated) || rated.belowLevel1Count > 0);
}

/** Returns the figures that open the summary, each `{ label, value, tone }`. */
export function listHeadlineFigures({
  evaluationCount,
  procedures,
  dutyTotals,
  violations,
  attendance,
}) {
  const { attendedCount, expectedCount } = attendance;
  const thresholds = procedures.filter(hasThreshold);
  const hasDutyRecords = dutyTotals.shiftCount > 0 || violations.length > 0;
  const metCount = thresholds.filter((procedure) => procedure.isThresholdMet).length;

  return [
    { label: summaryStrings.evaluations, value: evaluationCount, tone: 'accent' },
    {
      label: summaryStrings.thresholdsMet,
      value:
        thresholds.length > 0
          ? summaryStrings.formatFraction(metCount, thresholds.length)
          : summaryStrings.noValue,
      tone: 'violet',
    },
    {
      label: summaryStrings.violations,
      value: hasDutyRecords ? violations.length : summaryStrings.noValue,
      tone: violations.length > 0 ? 'danger' : 'success',
    },
    {
      label: summaryStrings.attendance,
      value:
        expectedCount > 0 ? formatPercentage(attendedCount, expectedCount) : summaryStrings.noValue,
      tone: 'info',
    },
  ];
}
