export function EventListScreen() {
  return null;
}
