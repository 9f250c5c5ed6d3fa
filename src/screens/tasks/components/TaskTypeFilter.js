import { useQuery } from '@tanstack/react-query';

import { ChipGroup } from '../../../components/ChipGroup';
import { TASK_FILTERS } from '../../../constants/taskTypes';
import { commonStrings } from '../../../i18n/common';
import { taskStrings } from '../../../i18n/tasks';
import { getHomeQuery } from '../../../services/homeApi';
import { moveMatchesLast } from '../../../utils/collections';

/** With `showsCounts`, the types that have open tasks come first, so that none is off the screen. */
export function TaskTypeFilter({ value, onChange, showsCounts }) {
  const counts = useQuery(getHomeQuery()).data?.counts;

  function buildOption(type, label, countField) {
    const count = showsCounts && counts?.[countField];
    return { value: type, label: count ? `${label} ${count}` : label, hasTasks: count > 0 };
  }

  const typeOptions = Object.entries(TASK_FILTERS).map(([type, { countField }]) =>
    buildOption(type, taskStrings.filters[type], countField),
  );
  const options = [
    buildOption(null, commonStrings.all, 'openTasks'),
    ...moveMatchesLast(typeOptions, (option) => !option.hasTasks),
  ];
  return <ChipGroup isFilter options={options} value={value} onChange={onChange} />;
}
