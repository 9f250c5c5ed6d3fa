export const milestonesFeature = { routes: [] };
