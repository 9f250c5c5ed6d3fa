import { SyncQueueScreen } from './SyncQueueScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const syncQueueFeature = {
  routes: [{ name: ROUTE_NAMES.syncQueue, component: SyncQueueScreen }],
};
