export const dutyHoursFeature = { routes: [] };
