import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, RemoteImage } from '@/components';
import { useTheme } from '@/theme';

const A4_ASPECT_RATIO = 210 / 297;

/** One PDF page at the width of its parent. Without `url` it is a blank sheet. */
export function PageImage({ url, label }: { url?: string; label?: string }) {
  const { color, shadow } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: color.surface, boxShadow: shadow.card }]}>
      {url !== undefined && <PageContent url={url} label={label} />}
    </View>
  );
}

function PageContent({ url, label }: { url: string; label?: string }) {
  const { color } = useTheme();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <>
      {loadState === 'loading' && <ActivityIndicator aria-busy color={color.primary} />}
      {loadState === 'failed' && <Icon icon={ImageOff} size="navigation" />}
      <RemoteImage
        url={url}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        onLoad={() => setLoadState('loaded')}
        onError={() => setLoadState('failed')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: A4_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
});
