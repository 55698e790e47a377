import { useTranslation } from 'react-i18next';

import { useGetClientLinkQuery, useReplaceClientLinkMutation } from '@/api';
import { QueryPlaceholder, Sheet, Skeleton } from '@/components';

import { useReplaceLink } from '../hooks/useReplaceLink';
import { ShareableLink } from './ShareableLink';

const SKELETON_HEIGHT = 172;

export function ClientLinkSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation();
  // Another user may have replaced the cached link.
  const linkQuery = useGetClientLinkQuery({ id: eventId }, { refetchOnMountOrArgChange: true });
  const [replaceClientLink] = useReplaceClientLinkMutation();
  const replaceLink = useReplaceLink({
    title: t('documents.link.replaceTitle'),
    message: t('documents.link.replaceMessage'),
    successMessage: t('documents.link.replaced'),
  });
  return (
    <Sheet title={t('documents.link.title')} message={t('documents.link.message')} onClose={onClose}>
      {linkQuery.currentData ? (
        <ShareableLink
          url={linkQuery.currentData.url}
          onReplace={() => replaceLink(() => replaceClientLink({ id: eventId }).unwrap())}
        />
      ) : (
        <QueryPlaceholder query={linkQuery} skeleton={<Skeleton height={SKELETON_HEIGHT} />} />
      )}
    </Sheet>
  );
}
