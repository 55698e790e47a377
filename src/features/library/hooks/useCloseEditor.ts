import { useOverlays } from '@/components';
import { useAppNavigation } from '@/navigation';

/** Returns a function that confirms a result with `message` and goes back. */
export function useCloseEditor(): (message: string) => void {
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  return (message) => {
    showToast(message);
    navigation.goBack();
  };
}
