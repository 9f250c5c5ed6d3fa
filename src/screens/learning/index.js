export const learningFeature = { routes: [] };
