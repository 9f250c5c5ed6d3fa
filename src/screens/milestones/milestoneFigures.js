import dayjs from 'dayjs';

import { milestoneStrings } from '../../i18n/milestones';
import { formatApiDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const PERIOD_MONTH_COUNT = 6;
const MISSING_RATING = {
  selfLevel: null,
  facultyLevel: null,
  facultyRatingCount: 0,
  belowLevel1Count: 0,
};

export function hasLevel({ selfLevel, facultyLevel }) {
  return selfLevel !== null || facultyLevel !== null;
}

export function formatLevel(level, missingText = milestoneStrings.missingLevel) {
  return level === null ? missingText : level.toFixed(1);
}

/** "Jul–Dec 2026" */
export function formatPeriod(startDate) {
  const start = dayjs(startDate);
  return `${start.format('MMM')}–${start.add(PERIOD_MONTH_COUNT - 1, 'month').format('MMM YYYY')}`;
}

/** "Jul ’26" */
export function formatPeriodStart(startDate) {
  return dayjs(startDate).format('MMM ’YY');
}

export function describeRatingCounts({ facultyRatingCount, belowLevel1Count }) {
  return joinDetails(
    milestoneStrings.formatRatingCount(facultyRatingCount + belowLevel1Count),
    belowLevel1Count > 0 && milestoneStrings.formatBelowLevel1Count(belowLevel1Count),
  );
}

/** The newest period that has begun and has a rating, or else the current one. */
export function findDefaultPeriod(periods) {
  const begunPeriods = periods.filter((period) => period.startDate <= formatApiDate());
  // The program's time zone can start a period before the phone's does.
  return (
    begunPeriods.find((period) => period.ratings.some(hasLevel)) ?? begunPeriods[0] ?? periods[0]
  );
}

/** Returns `{ id, title, competency, rating }` for each subcompetency, grouped by competency. */
export function listPeriodRows(report, period) {
  return report.subcompetencies.map(({ id, title }, index) => ({
    id,
    title,
    competency: period.competencies.find((competency) => competency.subcompetencyIds.includes(id)),
    rating: period.ratings[index],
  }));
}

/** Returns a rating with `startDate` for every period from the oldest, unrated ones included. */
export function listTrendPoints({ periods }, subcompetencyId) {
  const firstStart = dayjs(periods.at(-1).startDate);
  const periodCount =
    dayjs(periods[0].startDate).diff(firstStart, 'month') / PERIOD_MONTH_COUNT + 1;

  return Array.from({ length: periodCount }, (_, index) => {
    const startDate = formatApiDate(firstStart.add(index * PERIOD_MONTH_COUNT, 'month'));
    const rating = periods
      .find((period) => period.startDate === startDate)
      ?.ratings.find((candidate) => candidate.subcompetencyId === subcompetencyId);
    return { ...MISSING_RATING, ...rating, startDate };
  });
}
