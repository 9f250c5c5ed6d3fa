export const logsFeature = { routes: [] };
