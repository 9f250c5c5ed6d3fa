export const importsFeature = { routes: [] };
