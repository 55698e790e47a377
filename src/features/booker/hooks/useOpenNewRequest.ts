import { useAppNavigation } from '@/navigation';

/** Returns a function that opens the New request tab, prefilled from `eventId` if there is one. */
export function useOpenNewRequest(eventId?: string): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'NewRequest', params: { eventId } }, { pop: true });
}
