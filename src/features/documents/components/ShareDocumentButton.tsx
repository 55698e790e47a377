import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useGetDocumentPagesQuery } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { IconButton } from '@/components';

export function ShareDocumentButton({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const fileName = useGetDocumentPagesQuery({ id: documentId }).currentData?.fileName;
  const [shareDownload] = useShareDownloadMutation();
  return (
    <IconButton
      icon={Download}
      label={t('documents.sharePdf')}
      variant="surface"
      isDisabled={!fileName}
      onPress={() => fileName && shareDownload({ path: `/documents/${documentId}/pdf`, fileName }).unwrap()}
    />
  );
}
