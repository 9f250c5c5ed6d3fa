import { useNavigation } from '@react-navigation/native';

import { CountTile } from '../../../components/CountTile';
import { Grid } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { TASK_FILTERS } from '../../../constants/taskTypes';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { homeStrings } from '../../../i18n/home';

const COUNTED_TASK_TYPES = ['evaluation', 'signature', 'quiz', 'learning', 'procedure', 'message'];

export function TaskCounts({ counts }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <>
      <SectionHeader
        title={homeStrings.toDo}
        action={{
          label: homeStrings.allTasks,
          onPress: () => navigation.navigate(ROUTE_NAMES.tasks),
        }}
      />
      <Grid columnCount={isCompact ? 2 : 3}>
        {COUNTED_TASK_TYPES.map((type) => (
          <CountTile
            key={type}
            count={counts[TASK_FILTERS[type].countField]}
            label={homeStrings.counts[type]}
            icon={TASK_FILTERS[type].icon}
            tone={TASK_FILTERS[type].tone}
            onPress={() => navigation.navigate(ROUTE_NAMES.tasks, { type })}
          />
        ))}
      </Grid>
    </>
  );
}
