import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius } from '@/theme';

export function SourcePhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('imports.sources.photo')}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: '100%', aspectRatio, borderRadius: radius.control }}
    />
  );
}
