export const quizzesFeature = { routes: [] };
