export const competencyFeature = { routes: [] };
