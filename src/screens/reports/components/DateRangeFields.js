import { useWatch } from 'react-hook-form';

import { ChipGroup } from '../../../components/ChipGroup';
import { ControlledField } from '../../../components/ControlledField';
import { DateField } from '../../../components/DateFields';
import { exportStrings } from '../../../i18n/reports';
import { buildOptions } from '../../../utils/collections';
import { formatApiDate, getAcademicYearStart } from '../../../utils/dates';

const RANGE_OPTIONS = buildOptions(exportStrings.ranges);

export function getDefaultDateRange() {
  return {
    range: 'academicYear',
    from: formatApiDate(getAcademicYearStart()),
    to: formatApiDate(),
  };
}

/** Converts the fields' values to the query parameters of an export. */
export function resolveDateRange({ range, from, to }) {
  if (range === 'academicYear') return { from: getDefaultDateRange().from };
  return range === 'custom' ? { from, to } : {};
}

/** The form's `range`, and for a custom range its `from` and `to`. */
export function DateRangeFields({ control }) {
  const [range, from] = useWatch({ control, name: ['range', 'from'] });

  return (
    <>
      <ControlledField
        control={control}
        name="range"
        component={ChipGroup}
        label={exportStrings.dates}
        options={RANGE_OPTIONS}
        wrap
      />
      {range === 'custom' && (
        <>
          <ControlledField
            control={control}
            name="from"
            component={DateField}
            label={exportStrings.from}
          />
          <ControlledField
            control={control}
            name="to"
            component={DateField}
            label={exportStrings.to}
            minDate={from}
          />
        </>
      )}
    </>
  );
}
