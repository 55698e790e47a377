import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaFile, MediaUploadRequest } from '@/api';
import type { ImageSource } from '@/device/DeviceServices';
import { radius } from '@/theme';

import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { useDescribeError } from '../hooks/useDescribeError';
import { usePickImage } from '../hooks/usePickImage';
import { ActionSheet } from '../overlays/ActionSheet';
import { RemoteImage } from '../primitives/RemoteImage';
import { Row } from '../primitives/Stack';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField, useFieldContext } from './formContext';
import { registerUpload } from './pendingUploads';
import { useMediaUpload } from './useMediaUpload';

const THUMBNAIL_SIZE = 64;

/** For a `MediaFile` or null. The photo uploads as soon as it is picked. */
export function PhotoField({ purpose, ...frameProps }: FieldProps & Pick<MediaUploadRequest, 'purpose'>) {
  const { t } = useTranslation();
  const { value, setValue } = useField<MediaFile | null>();
  const { upload, startUpload } = useMediaUpload(purpose, setValue);
  const { form } = useFieldContext();
  const pickImage = usePickImage();
  const describeError = useDescribeError();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const imageUrl = upload?.file.uri ?? value?.url;
  const hasFailed = upload?.error !== undefined;

  async function choosePhoto(source: ImageSource): Promise<void> {
    const file = await pickImage(source);
    if (file) {
      await registerUpload(form, startUpload(file));
    }
  }

  return (
    <FieldFrame
      {...frameProps}
      error={hasFailed ? t('photo.uploadFailed', { reason: describeError(upload.error) }) : undefined}
    >
      <Row wrap>
        {imageUrl ? (
          <RemoteImage
            url={imageUrl}
            alt={frameProps.label}
            contentFit={purpose === 'logo' ? 'contain' : 'cover'}
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control }}
          />
        ) : (
          <IconTile icon={ImagePlus} tone="neutral" size={THUMBNAIL_SIZE} />
        )}
        <Button
          variant="secondary"
          isSmall
          label={t(imageUrl ? 'photo.change' : 'photo.add')}
          isLoading={upload !== null && !hasFailed}
          onPress={() => setIsMenuOpen(true)}
        />
        {hasFailed && (
          <Button
            variant="plain"
            label={t('common.tryAgain')}
            onPress={() => registerUpload(form, startUpload(upload.file))}
          />
        )}
      </Row>
      {isMenuOpen && (
        <ActionSheet
          title={frameProps.label}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { label: t('photo.takePhoto'), icon: Camera, onPress: () => choosePhoto('camera') },
            { label: t('photo.chooseFromGallery'), icon: Images, onPress: () => choosePhoto('gallery') },
            value !== null && {
              label: t('common.remove'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setValue(null),
            },
          ]}
        />
      )}
    </FieldFrame>
  );
}
