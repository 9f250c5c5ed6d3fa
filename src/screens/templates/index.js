export const templatesFeature = { routes: [] };
