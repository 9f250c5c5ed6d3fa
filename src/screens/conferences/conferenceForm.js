// Converts between conferences and the values of their form.
import { buildTimeRange, formatApiDate } from '../../utils/dates';

const DEFAULT_START_TIME = '12:00';
const DEFAULT_END_TIME = '13:00';
const DEFAULT_CREDIT_HOURS = 1;

/** The decimal keypad has a comma in many regions. */
export function parseCreditHours(text) {
  return Number(text.replace(',', '.'));
}

export function buildFormValues(conference) {
  return {
    title: conference?.title ?? '',
    topic: conference?.topic ?? '',
    speaker: conference?.speaker ?? '',
    location: conference?.location ?? '',
    times: conference
      ? { start: conference.start, end: conference.end }
      : buildTimeRange(formatApiDate(), DEFAULT_START_TIME, DEFAULT_END_TIME),
    isRepeating: false,
    repeatUntil: null,
    includesFollowing: false,
    offersCme: Boolean(conference?.cmeTemplateId),
    cmeTemplateId: conference?.cmeTemplateId ?? null,
    cmeCreditHours: String(conference?.cmeCreditHours ?? DEFAULT_CREDIT_HOURS),
  };
}

export function buildConferenceRequest({ times, isRepeating, offersCme, ...values }) {
  return {
    ...values,
    ...times,
    repeatUntil: isRepeating ? values.repeatUntil : null,
    cmeTemplateId: offersCme ? values.cmeTemplateId : null,
    cmeCreditHours: offersCme ? parseCreditHours(values.cmeCreditHours) : null,
  };
}
