import Link2 from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClientLinkQuery } from '@/api';
import { IconTile, ListRow } from '@/components';

import { ClientLinkSheet } from './ClientLinkSheet';

export function ClientLinkRow({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData: link, isError, refetch } = useGetClientLinkQuery({ id: eventId });

  function openSheet(): void {
    refetch(); // Someone else may have replaced the link.
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        title={t('documents.link.title')}
        subtitle={isError && !link ? t('errors.loadFailed') : t('documents.link.description')}
        leading={<IconTile icon={Link2} />}
        onPress={openSheet}
      />
      {isSheetOpen && link && (
        <ClientLinkSheet eventId={eventId} url={link.url} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
