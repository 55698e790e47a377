export function useLocalNotifications(): void {}
