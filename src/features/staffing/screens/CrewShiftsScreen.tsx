export function CrewShiftsScreen() {
  return null;
}
