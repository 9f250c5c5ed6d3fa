import { useNavigation } from '@react-navigation/native';

import { LogRow } from './LogRow';
import { ChipRow } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { PickerChip } from '../../../components/PickerField';
import { QueryList } from '../../../components/QueryList';
import { ESTIMATED_RECORD_ROW_HEIGHT } from '../../../components/RecordRow';
import { SearchField } from '../../../components/TextField';
import { logStrings } from '../../../i18n/logs';
import { verificationStrings } from '../../../i18n/verification';
import { buildOptions } from '../../../utils/collections';
import { formatMonth } from '../../../utils/dates';

const ESTIMATED_HEADER_HEIGHT = 210;
const STATUS_OPTIONS = buildOptions(verificationStrings.statuses);

/** Shows `list`, a `useLogList`, under its search field and filters. */
export function LogList({
  logType,
  list,
  isOwn,
  summary,
  searchPlaceholder,
  filterChips,
  emptyTitle,
  formatDetails,
}) {
  const navigation = useNavigation();
  const { query, logs, filter, isFiltered, changeFilter } = list;

  const header = (isFiltered || logs?.length > 0) && (
    <>
      {summary}
      <SearchField
        placeholder={searchPlaceholder}
        value={filter.search}
        onChange={(search) => changeFilter({ search })}
      />
      <ChipRow>
        <PickerChip
          title={logStrings.status}
          allLabel={logStrings.anyStatus}
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => changeFilter({ status })}
        />
        {filterChips}
      </ChipRow>
      {list.isSearchOffline && (
        <Notice
          icon="phone-portrait-outline"
          title={logStrings.offlineSearchTitle}
          message={logStrings.offlineSearchMessage}
        />
      )}
    </>
  );

  return (
    <QueryList
      query={query}
      items={logs}
      header={header}
      estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
      estimatedItemHeight={ESTIMATED_RECORD_ROW_HEIGHT}
      getSectionTitle={(log) => formatMonth(log.date)}
      renderItem={(log) => <LogRow logType={logType} record={log} details={formatDetails(log)} />}
      keyboardDismissMode="on-drag"
      onClearFilter={isFiltered && list.clearFilter}
      empty={{
        icon: logType.icon,
        tone: logType.tone,
        title: emptyTitle,
        message: isOwn ? logStrings.ownEmptyMessage : logStrings.otherEmptyMessage,
        action: isOwn && {
          label: logStrings.addFirst,
          onPress: () => navigation.navigate(logType.formRouteName),
        },
      }}
    />
  );
}
