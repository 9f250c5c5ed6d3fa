export const notificationsFeature = { routes: [] };
