import { formatCount } from '../utils/text';

const formatShiftCount = (count) => formatCount(count, 'shift');
const formatLimit = (limit) => `limit\u00a0${limit}`;
const formatMinimum = (limit) => `minimum\u00a0${limit}`;
// The no-break space keeps the unit on the line of its number.
const formatHours = (hours) => `${hours}\u00a0h`;

export const dutyStrings = {
  shiftTypes: { regular: 'Regular', call: 'Call', moonlighting: 'Moonlighting' },
  relativeWeeks: { 0: 'This week', '-1': 'Last week' },
  formatHours,
  formatShiftCount,

  emptyTitle: 'No hours logged yet',
  emptyMessage: 'Log one shift, and the next one like it takes a single tap.',
  logHours: 'Log hours',
  status: 'Status',
  allStatuses: 'Any status',
  shiftType: 'Shift type',
  allShiftTypes: 'All shifts',

  withinLimits: 'Within limits',
  summaryOutdated: 'Updates on sync',
  summaryUnavailable: 'Couldn’t load the average',
  averageProgress: 'Weekly average as a share of the limit',
  formatAverageTitle: (weekCount) => `${weekCount}-week average`,
  formatWeeklyLimit: (hours) => `of ${hours} h a week`,
  formatViolationCount: (count) => formatCount(count, 'violation'),
  formatFreeDays: (count, date) => `${formatCount(count, 'free day')} since ${date}`,
  formatRequiredFreeDays: (count, weekCount) =>
    `${count} required in ${formatCount(weekCount, 'week')}`,
  formatChartLabel: (days) => `Hours this week: ${days.join(', ')}`,

  usualShifts: {
    regular: 'Your usual shift',
    call: 'Your usual call',
    moonlighting: 'Your usual moonlighting',
  },
  add: 'Add',
  addUsualShift: 'Add your usual shift',
  formatLogged: (description) => `Logged ${description}`,

  editTitle: 'Edit hours',
  date: 'Date',
  start: 'Start',
  end: 'End',
  endDay: 'End day',
  endDayOffsets: ['Same day', 'Next day', 'In 2 days'],
  days: 'Days with this shift',
  weekdays: 'Mon–Fri',
  formatDaysHint: (week) => `In the week of ${week}`,
  endBeforeStart: 'The end must be after the start',
  formatTooLong: (hours) => `A shift can’t be longer than ${hours} h`,
  overlap: 'Overlaps an existing entry',
  formatDayOverlap: (date) => `The shift on ${date} overlaps another one`,
  saved: 'Hours saved',

  entryTitle: 'Duty hours',
  deleteTitle: 'Delete these hours?',
  deleted: 'Hours deleted',
};

export const leaveStrings = {
  title: 'Leave',
  logLeave: 'Log leave',
  editTitle: 'Edit leave',
  emptyTitle: 'No leave logged',
  explanation:
    'Whole weeks of vacation or other leave are left out of your average, and don’t count as free days.',
  firstDay: 'First day',
  lastDay: 'Last day',
  endBeforeStart: 'The last day can’t be before the first day',
  saved: 'Leave saved',
  deleteTitle: 'Delete this leave?',
  deleted: 'Leave deleted',
  formatDayCount: (count) => formatCount(count, 'day'),
};

export const suggestionStrings = {
  title: 'Suggested hours',
  explanation: 'These shifts were on your schedule. Nothing is logged until you confirm it.',
  emptyTitle: 'You’re up to date',
  emptyMessage: 'Scheduled clinic and call that you haven’t logged will appear here.',
  confirm: 'Confirm',
  confirmWeek: 'Confirm week',
  adjust: 'Adjust',
  dismiss: 'Dismiss',
  dismissed: 'Suggestion dismissed',
  formatConfirmAll: (count) => `Confirm ${formatShiftCount(count)}`,
  formatUnloggedCount: (count) => `${formatCount(count, 'scheduled shift')} to log`,
};

export const violationStrings = {
  rules: {
    weekly_average: {
      label: 'Weekly average',
      formatValue: formatHours,
      unit: 'a week',
      formatLimit,
    },
    shift_length: { label: 'Long shift', formatValue: formatHours, formatLimit },
    short_rest: { label: 'Short rest', formatValue: formatHours, formatLimit: formatMinimum },
    days_off: {
      label: 'Days off',
      formatValue: (count) => formatCount(count, 'day'),
      unit: 'free',
      formatLimit: formatMinimum,
    },
    post_call_rest: {
      label: 'Post-call rest',
      formatValue: formatHours,
      formatLimit: formatMinimum,
    },
    call_frequency: {
      label: 'Call frequency',
      formatValue: (count) => formatCount(count, 'call'),
      formatLimit,
    },
    intern_moonlighting: {
      label: 'PGY-1 moonlighting',
      formatValue: formatHours,
      formatLimit: () => 'not allowed as a PGY-1',
    },
  },

  link: 'Violations',
  ownTitle: 'Your violations',
  detailTitle: 'Duty-hour violation',
  ownEmptyTitle: 'No violations',
  ownEmptyMessage: 'If your logged hours break a rule, you’ll see it here and can explain why.',
  awaitingReview: 'Not reviewed yet',
  resolved: 'The logged hours no longer break this rule.',
  formatReviewedBy: (name, date) => `Reviewed by ${name} on ${date}`,
  formatQuote: (text) => `“${text}”`,
  addExplanation: 'Add an explanation',
  editExplanation: 'Edit your explanation',
  explanationLabel: 'What happened',
  explanationRequired: 'Say what happened',
  explanationMessage: 'Your program’s administrators will read this. Leave out patient names.',
  explanationSaved: 'Explanation saved',

  title: 'Duty-hour violations',
  views: { open: 'Open', reviewed: 'Reviewed', atRisk: 'At risk' },
  rule: 'Rule',
  allRules: 'All rules',
  markReviewed: 'Mark reviewed',
  markedReviewed: 'Marked as reviewed',
  emptyStates: {
    open: {
      title: 'No open violations',
      message: 'Logged hours that break a duty rule will appear here.',
    },
    reviewed: {
      title: 'Nothing reviewed yet',
      message: 'Violations that are marked as reviewed are kept here.',
    },
  },
};

export const forecastStrings = {
  you: 'you',
  kinds: { clinic: 'Clinic', call: 'Call' },
  formatNearShift: (day, kind) => `${day}’s ${kind.toLowerCase()}`,
  formatDistantShift: (date, kind) => `${kind} on ${date}`,
  // A schedule has no moonlighting, so that rule has no forecast.
  outcomes: {
    weekly_average: (person, value) => `would put ${person} at ${value} a week`,
    shift_length: (person, value) => `would keep ${person} on duty for ${value}`,
    short_rest: (person, value) => `would leave ${person} ${value} of rest`,
    days_off: (person, value) => `would leave ${person} ${value} off`,
    post_call_rest: (person, value) => `would leave ${person} ${value} of rest after call`,
    call_frequency: (person, value) => `would put ${person} at ${value}`,
  },
  formatTitle: (count) => (count === 1 ? 'Duty-hour warning' : `${count} duty-hour warnings`),
  formatShowAll: (count) => `Show all ${count}`,
  formatMoreCount: (count) => `+${count}`,
  caveat: 'Based on logged hours and scheduled clinic and call. Rotations carry no hours.',
  emptyTitle: 'No warnings for the next 28 days',
  unavailable: 'Couldn’t check duty hours',
};

export const hourVerificationStrings = {
  title: 'Hour verification',
  views: { pending: 'To verify', verified: 'Verified', missing: 'No hours' },
  person: 'Person',
  viewHours: 'View hours',
  violation: 'Violation',
  approve: 'Approve',
  formatApproveCount: (count) => `Approve ${count}`,
  formatApproveAll: (count) => `Approve all ${count} shown`,
  formatApproveAllTitle: (count) => `Approve ${formatShiftCount(count)}?`,
  approveAllMessage: 'Approved hours are locked until an administrator undoes the approval.',
  formatApproved: (count) => `${formatShiftCount(count)} approved`,
  unverify: 'Undo verification',
  unverified: 'Verification undone',
  reject: 'Reject',
  rejectTitle: 'Reject these hours',
  rejectConfirm: 'Reject hours',
  reason: 'Reason',
  reasonRequired: 'Say what needs to change',
  rejected: 'Hours rejected',
  emptyStates: {
    pending: { title: 'Nothing to verify', message: 'Hours that trainees log will appear here.' },
    verified: { title: 'Nothing verified yet', message: 'Hours that you approve are kept here.' },
  },

  missingTitle: 'No hours in the last 7 days',
  missingEmptyTitle: 'Nobody is behind',
  missingEmptyMessage: 'Trainees who log no hours for 7 days will appear here.',
  neverLogged: 'Never logged',
  onLeave: 'On leave',
  formatLastLogged: (date) => `Last shift ${date}`,

  personEmptyTitle: 'No hours logged',
  personEmptyMessage: 'Their shifts will appear here week by week.',
  showLaterWeeks: 'Show all',
  formatUntil: (date) => `Weeks up to ${date}`,
};

export const dutyRulesStrings = {
  title: 'Duty rules',
  noticeTitle: 'Changes apply to past hours too',
  noticeMessage: 'Saving checks everyone’s logged hours again. Reviewed violations are kept.',
  averagesSection: 'Averaged limits',
  shiftsSection: 'Shifts and rest',
  wholeNumberRequired: 'Enter a whole number',
  saved: 'Duty rules saved',
  fields: {
    avgWeeks: { label: 'Weeks to average over', hint: 'Usually 4' },
    maxWeeklyAvg: { label: 'Most hours a week', hint: 'Usually 80' },
    daysOffPer7: { label: 'Free days in every 7', hint: 'Usually 1' },
    callIntervalNights: {
      label: 'Nights from one call to the next',
      hint: 'Usually 3: call at most every third night',
    },
    maxShiftHours: { label: 'Longest shift, in hours', hint: 'Usually 28' },
    minRestHours: { label: 'Rest between shifts, in hours', hint: 'Usually 8' },
    minPostCallRestHours: { label: 'Rest after 24 h of call, in hours', hint: 'Usually 14' },
  },
  internMoonlighting: 'PGY-1 trainees may moonlight',
};
