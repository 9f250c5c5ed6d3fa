export const conferencesFeature = { routes: [] };
