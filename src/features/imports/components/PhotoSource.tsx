import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { RecipeDraft } from '@/api';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  ProgressBar,
  Row,
  Text,
  useAnnouncement,
  useDescribeError,
  usePickImage,
} from '@/components';
import type { ImageSource } from '@/device/DeviceServices';
import { useLocale } from '@/i18n';
import { useTheme } from '@/theme';

import { usePhotoImport } from '../hooks/usePhotoImport';
import { SourcePhoto } from './SourcePhoto';

export function PhotoSource({ onDraft }: { onDraft: (draft: RecipeDraft, photoUri: string) => void }) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const pickImage = usePickImage();
  const { upload, startUpload, cancelUpload } = usePhotoImport(onDraft);

  async function choosePhoto(source: ImageSource): Promise<void> {
    const file = await pickImage(source);
    if (file) {
      await startUpload(file);
    }
  }

  if (!upload) {
    return (
      <>
        <EmptyState icon={ScanText} title={t('imports.photoTitle')} message={t('imports.photoMessage')} />
        <Button label={t('photo.takePhoto')} icon={Camera} onPress={() => choosePhoto('camera')} />
        <Button
          label={t('photo.chooseFromGallery')}
          icon={Images}
          variant="secondary"
          onPress={() => choosePhoto('gallery')}
        />
      </>
    );
  }
  const hasFailed = upload.error !== undefined;
  return (
    <Card>
      {hasFailed ? (
        <Notice tone="danger" icon={CircleAlert} message={describeError(upload.error)} />
      ) : (
        <UploadProgress sentRatio={upload.sentRatio} />
      )}
      <Row gap="sm" wrap>
        <Button label={t('common.cancel')} variant="outline" isSmall fill onPress={cancelUpload} />
        {hasFailed && <Button label={t('common.tryAgain')} isSmall fill onPress={() => startUpload(upload.file)} />}
      </Row>
      <SourcePhoto uri={upload.file.uri} />
    </Card>
  );
}

function UploadProgress({ sentRatio }: { sentRatio: number }) {
  const { t } = useTranslation();
  const { formatWholePercent } = useLocale();
  const { primary } = useTheme().color;
  const isSent = sentRatio >= 1;
  const label = t(isSent ? 'imports.reading' : 'imports.uploading');
  useAnnouncement(label);
  return (
    <>
      <Row>
        <Text variant="heading3" fill>
          {label}
        </Text>
        {isSent ? (
          <ActivityIndicator color={primary} aria-hidden />
        ) : (
          <Text variant="title" color="textSecondary" isNumeric>
            {formatWholePercent(sentRatio * 100)}
          </Text>
        )}
      </Row>
      <ProgressBar ratio={sentRatio} label={label} />
    </>
  );
}
