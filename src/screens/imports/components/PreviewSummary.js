import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { commonStrings } from '../../../i18n/common';
import { importStrings } from '../../../i18n/imports';
import { ForecastNotice } from '../../dutyHours/components/ForecastNotice';

export function PreviewSummary({
  summary: { groups, errorCount, changeCount },
  warnings,
  filteredAction,
  onFilter,
}) {
  const filterOptions = [
    { value: null, label: commonStrings.all },
    ...groups.map(({ action, label, rows }) => ({
      value: action,
      label: importStrings.formatFilter(label, rows.length),
    })),
  ];

  return (
    <>
      {errorCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={importStrings.formatErrorCount(errorCount)}
          message={importStrings.errorsMessage}
        />
      )}
      {errorCount === 0 && changeCount === 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={importStrings.upToDateTitle}
          message={importStrings.upToDateMessage}
        />
      )}
      <ForecastNotice warnings={warnings} />
      <ChipGroup isFilter options={filterOptions} value={filteredAction} onChange={onFilter} />
    </>
  );
}
