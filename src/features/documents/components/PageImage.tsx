import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, RemoteImage } from '@/components';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAppSelector } from '@/state/hooks';
import { radius, useTheme } from '@/theme';

const A4_ASPECT_RATIO = 210 / 297;
const PLACEHOLDER_LINE_WIDTHS = ['45%', '30%', '100%', '85%', '95%', '60%', '90%', '75%', '40%'] as const;

/** One PDF page at the width of its parent. Placeholder lines show until the image at `url` covers them. */
export function PageImage({ url, label }: { url?: string; label?: string }) {
  const { color, shadow } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: color.surface, boxShadow: shadow.card }]}>
      <View style={styles.placeholder}>
        {PLACEHOLDER_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.placeholderLine, { width, backgroundColor: color.skeleton }]} />
        ))}
      </View>
      {url !== undefined && <PageContent url={url} label={label} />}
    </View>
  );
}

/** A failed image is requested again when `url` or the connection changes. */
function PageContent({ url, label }: { url: string; label?: string }) {
  const attemptKey = `${url} ${useAppSelector(selectIsOffline)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState('');
  const [isLoaded, setIsLoaded] = useState(false);
  if (failedAttemptKey === attemptKey) {
    return (
      <View style={styles.failureIcon}>
        <IconTile icon={ImageOff} tone="warning" />
      </View>
    );
  }
  return (
    <View aria-busy={!isLoaded} style={StyleSheet.absoluteFill}>
      <RemoteImage
        url={url}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailedAttemptKey(attemptKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: A4_ASPECT_RATIO },
  placeholder: {
    position: 'absolute',
    top: '8%',
    bottom: '30%',
    start: '10%',
    end: '10%',
    justifyContent: 'space-between',
  },
  placeholderLine: { height: '4%', borderRadius: radius.pill },
  failureIcon: { alignItems: 'center', marginTop: '30%' },
});
