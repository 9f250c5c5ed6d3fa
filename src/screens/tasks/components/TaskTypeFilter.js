import { useQuery } from '@tanstack/react-query';

import { ChipGroup } from '../../../components/ChipGroup';
import { TASK_TYPES } from '../../../constants/taskTypes';
import { commonStrings } from '../../../i18n/common';
import { taskStrings } from '../../../i18n/tasks';
import { getHomeQuery } from '../../../services/homeApi';

export function TaskTypeFilter({ value, onChange, showsCounts }) {
  const counts = useQuery(getHomeQuery()).data?.counts;

  function buildOption(type, label, countField) {
    const count = showsCounts && counts?.[countField];
    return { value: type, label: count ? `${label} ${count}` : label };
  }

  const options = [
    buildOption(null, commonStrings.all, 'openTasks'),
    ...Object.entries(TASK_TYPES).map(([type, { countField }]) =>
      buildOption(type, taskStrings.filters[type], countField),
    ),
  ];
  return <ChipGroup isFilter options={options} value={value} onChange={onChange} />;
}
