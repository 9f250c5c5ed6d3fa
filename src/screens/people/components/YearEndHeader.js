import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { commonStrings } from '../../../i18n/common';
import { academicYearStrings } from '../../../i18n/people';
import { countDaysFromToday, formatDate } from '../../../utils/dates';

const RECENT_ADVANCE_DAYS = 180;

function buildLevelOptions(trainees) {
  const levels = new Set(trainees.map((trainee) => trainee.pgyLevel).filter(Boolean));
  return [
    { value: null, label: academicYearStrings.noGraduatingClass },
    ...[...levels].map((level) => ({ value: level, label: commonStrings.formatPgyLevel(level) })),
  ];
}

export function YearEndHeader({
  preview: { lastAdvancedAt, trainees },
  graduatingLevel,
  onChange,
}) {
  const isRecentlyAdvanced =
    lastAdvancedAt !== null && countDaysFromToday(lastAdvancedAt) > -RECENT_ADVANCE_DAYS;

  return (
    <>
      {isRecentlyAdvanced && (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={academicYearStrings.formatLastAdvance(formatDate(lastAdvancedAt))}
          message={academicYearStrings.recentAdvanceMessage}
        />
      )}
      <AppText color="textSecondary">{academicYearStrings.introduction}</AppText>
      <ChipGroup
        label={academicYearStrings.graduatingClass}
        options={buildLevelOptions(trainees)}
        value={graduatingLevel}
        onChange={onChange}
      />
    </>
  );
}
