export const schedulesFeature = { routes: [] };
