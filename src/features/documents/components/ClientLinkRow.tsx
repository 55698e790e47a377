import Link2 from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClientLinkQuery } from '@/api';
import { IconTile, ListRow } from '@/components';

import { ClientLinkSheet } from './ClientLinkSheet';

export function ClientLinkRow({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useGetClientLinkQuery({ id: eventId }); // Loaded with the tab, so that the sheet also opens offline.
  return (
    <>
      <ListRow
        title={t('documents.link.title')}
        subtitle={t('documents.link.description')}
        leading={<IconTile icon={Link2} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ClientLinkSheet eventId={eventId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
