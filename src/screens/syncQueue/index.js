export const syncQueueFeature = { routes: [] };
