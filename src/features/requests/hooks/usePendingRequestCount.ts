export function usePendingRequestCount(): number | undefined {
  return undefined;
}
