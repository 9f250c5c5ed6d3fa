export function NotificationButton() {
  return null;
}
