export const feedbackFeature = { routes: [] };
