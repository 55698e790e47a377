import { api } from '@/api';
import { useDeviceServices } from '@/device/DeviceServices';
import { useAppDispatch } from '@/state/hooks';

/** Returns a function that loads the order link and opens the system's share sheet. */
export function useShareOrderLink(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const deviceServices = useDeviceServices();
  return async () => {
    const request = api.endpoints.getOrderLink.initiate(undefined, { subscribe: false, forceRefetch: true });
    const { url } = await dispatch(request).unwrap();
    await deviceServices.shareText(url);
  };
}
