import { LearningAssignmentScreen } from './LearningAssignmentScreen';
import { LearningMaterialFormScreen } from './LearningMaterialFormScreen';
import { LearningMaterialScreen } from './LearningMaterialScreen';
import { LearningMaterialsScreen } from './LearningMaterialsScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getLearningAssignmentQuery } from '../../services/learningApi';
import { prefetchOpenTasks } from '../../services/tasksApi';

const requiredRole = USER_ROLES.admin;

async function prefetchOpenAssignments({ queryClient, documentCache }, user) {
  const tasks = await prefetchOpenTasks(queryClient, 'learning');
  const queries = tasks.map((task) => getLearningAssignmentQuery(task.id));
  // A change event or an app launch invalidates these queries, so their age alone does not count.
  await Promise.all(
    queries.map((query) => queryClient.prefetchQuery({ ...query, staleTime: Infinity })),
  );

  const documents = queries.flatMap(
    (query) => queryClient.getQueryData(query.queryKey)?.attachments ?? [],
  );
  await documentCache.prefetchDocuments({ userId: user.id, group: 'attachments', documents });
}

export const learningFeature = {
  routes: [
    { name: ROUTE_NAMES.learningAssignment, component: LearningAssignmentScreen },
    { name: ROUTE_NAMES.learningMaterials, component: LearningMaterialsScreen, requiredRole },
    { name: ROUTE_NAMES.learningMaterial, component: LearningMaterialScreen, requiredRole },
    { name: ROUTE_NAMES.learningMaterialForm, component: LearningMaterialFormScreen, requiredRole },
  ],

  prefetchData: prefetchOpenAssignments,
};
