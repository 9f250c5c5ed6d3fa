import { useNavigation } from '@react-navigation/native';

import { ROUTE_NAMES } from '../../../constants/routeNames';
import { TASK_FILTERS } from '../../../constants/taskTypes';
import { useSession } from '../../../hooks/useSession';
import { taskStrings } from '../../../i18n/tasks';

/** Returns the `EmptyState` props of a Task list without tasks of `type` and `status`. */
export function useEmptyTaskState({ type, status, onClearFilter }) {
  const navigation = useNavigation();
  const { isTrainee } = useSession();

  if (type) {
    return {
      icon: TASK_FILTERS[type].icon,
      tone: TASK_FILTERS[type].tone,
      title: status === 'open' ? taskStrings.emptyFilterTitles[type] : taskStrings.noCompletedTitle,
      message: taskStrings.emptyFilterMessage,
      action: { label: taskStrings.clearFilter, onPress: onClearFilter },
    };
  }

  if (status === 'completed') {
    return {
      icon: 'time-outline',
      title: taskStrings.noCompletedTitle,
      message: taskStrings.noCompletedMessage,
    };
  }

  const feedbackRouteName = isTrainee ? ROUTE_NAMES.requestFeedback : ROUTE_NAMES.startFeedback;
  return {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: taskStrings.emptyTitle,
    message: taskStrings.emptyMessage,
    action: {
      label: isTrainee ? taskStrings.requestFeedback : taskStrings.giveFeedback,
      onPress: () => navigation.navigate(feedbackRouteName),
    },
  };
}
