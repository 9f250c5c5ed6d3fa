export const peopleFeature = { routes: [] };
