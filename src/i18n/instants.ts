export const MINUTE_MS = 60_000;

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}
