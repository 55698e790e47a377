export function KitchenScreen() {
  return null;
}
