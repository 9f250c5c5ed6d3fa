export function HomeDutyAlerts() {
  return null;
}
