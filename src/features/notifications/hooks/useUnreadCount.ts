import { useGetUnreadNotificationsQuery } from '@/api';

export function useUnreadCount(): number {
  return useGetUnreadNotificationsQuery().data?.count ?? 0;
}
