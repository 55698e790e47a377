export function BookerEventsScreen() {
  return null;
}
