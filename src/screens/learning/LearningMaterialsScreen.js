import { useInfiniteQuery } from '@tanstack/react-query';

import { AssignmentRow } from '../../components/AssignmentRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { assignmentStrings } from '../../i18n/assignments';
import { learningStrings } from '../../i18n/learning';
import { getLearningMaterialsQuery } from '../../services/learningApi';
import { formatDate, isPast } from '../../utils/dates';
import { AssignmentFooter } from '../admin/components/AssignmentFooter';

export function LearningMaterialsScreen({ navigation }) {
  const query = useInfiniteQuery(getLearningMaterialsQuery());
  const hasOutstandingMaterial = query.data?.some(
    (material) => material.completedCount < material.assignedCount,
  );

  return (
    <Screen
      title={learningStrings.materialsTitle}
      footer={
        <AssignmentFooter
          type="learning"
          canRemind={hasOutstandingMaterial}
          assignLabel={learningStrings.newAssignment}
          onAssign={() => navigation.navigate(ROUTE_NAMES.learningMaterialForm)}
        />
      }
    >
      <QueryList
        query={query}
        hasMinorSections
        getSectionTitle={(material) =>
          isPast(material.dueAt) ? learningStrings.past : assignmentStrings.upcoming
        }
        renderItem={(material) => <MaterialRow material={material} />}
        empty={{
          icon: 'book-outline',
          title: learningStrings.emptyTitle,
          message: learningStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}

function MaterialRow({ material: { id, title, dueAt, assignedCount, completedCount } }) {
  return (
    <AssignmentRow
      icon="book-outline"
      tone="success"
      title={title}
      detail={learningStrings.formatDue(formatDate(dueAt))}
      assignedCount={assignedCount}
      completedCount={completedCount}
      overdueCount={isPast(dueAt) ? assignedCount - completedCount : 0}
      routeName={ROUTE_NAMES.learningMaterial}
      params={{ id }}
    />
  );
}
