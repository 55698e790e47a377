import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '@/components';
import { useTheme } from '@/theme';

const A4_ASPECT_RATIO = 210 / 297;

/** One PDF page at the width of its parent. Without `url` it is a blank sheet. */
export function PageImage({ url, label }: { url?: string; label?: string }) {
  const { color, shadow } = useTheme();
  return (
    <View style={{ aspectRatio: A4_ASPECT_RATIO, backgroundColor: color.surface, boxShadow: shadow.card }}>
      {url !== undefined && (
        <RemoteImage url={url} accessible={Boolean(label)} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
