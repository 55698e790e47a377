import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { API_PATH } from '@/api/baseQuery';
import { useAppSelector, useServerUrl } from '@/state/hooks';

/** Shows an image from a server URL, or from a path relative to the API's base. API images get the bearer token. */
export function RemoteImage({ url, ...props }: Omit<ImageProps, 'source'> & { url: string }) {
  const apiUrl = useServerUrl() + API_PATH;
  const accessToken = useAppSelector((state) => state.session.tokens?.accessToken);
  const apiPath = url.startsWith('/') ? url : url.split(API_PATH)[1];
  // A new source object with headers can start a new download.
  const apiSource = useMemo(
    () => ({ uri: apiUrl + apiPath, headers: { Authorization: `Bearer ${accessToken}` } }),
    [apiUrl, apiPath, accessToken],
  );
  if (!apiPath) {
    return <Image recyclingKey={url} transition={150} {...props} source={{ uri: url }} />;
  }
  return <Image recyclingKey={url} cachePolicy="memory" {...props} source={apiSource} />;
}
