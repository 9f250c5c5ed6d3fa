export const messagesFeature = { routes: [] };
