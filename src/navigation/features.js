import { adminFeature } from '../screens/admin';
import { competencyFeature } from '../screens/competency';
import { conferencesFeature } from '../screens/conferences';
import { documentsFeature } from '../screens/documents';
import { dutyHoursFeature } from '../screens/dutyHours';
import { evaluationReviewFeature } from '../screens/evaluationReview';
import { evaluationsFeature } from '../screens/evaluations';
import { feedbackFeature } from '../screens/feedback';
import { importsFeature } from '../screens/imports';
import { learningFeature } from '../screens/learning';
import { logsFeature } from '../screens/logs';
import { messagesFeature } from '../screens/messages';
import { milestonesFeature } from '../screens/milestones';
import { notificationsFeature } from '../screens/notifications';
import { peopleFeature } from '../screens/people';
import { quizzesFeature } from '../screens/quizzes';
import { reportsFeature } from '../screens/reports';
import { schedulesFeature } from '../screens/schedules';
import { settingsFeature } from '../screens/settings';
import { syncQueueFeature } from '../screens/syncQueue';
import { tasksFeature } from '../screens/tasks';
import { templatesFeature } from '../screens/templates';

/**
 * Each feature has `routes`, a list of `{ name, component, requiredRole? }`, and may have
 * `prefetchData(services, user)`, which loads what its screens need offline.
 */
export const FEATURES = [
  adminFeature,
  competencyFeature,
  conferencesFeature,
  documentsFeature,
  dutyHoursFeature,
  evaluationReviewFeature,
  evaluationsFeature,
  feedbackFeature,
  importsFeature,
  learningFeature,
  logsFeature,
  messagesFeature,
  milestonesFeature,
  notificationsFeature,
  peopleFeature,
  quizzesFeature,
  reportsFeature,
  schedulesFeature,
  settingsFeature,
  syncQueueFeature,
  tasksFeature,
  templatesFeature,
];
