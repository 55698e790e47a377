import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../DeviceServices';

export function WebPage({ url, title }: WebPageProps) {
  return <WebView source={{ uri: url }} accessibilityLabel={title} startInLoadingState />;
}
