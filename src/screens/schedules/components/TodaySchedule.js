export function TodaySchedule() {
  return null;
}
