import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { DocumentSummary } from '@/api';
import { IconTile, ListRow, useAsyncAction } from '@/components';
import { useColor } from '@/theme';

import { documentIcons, findLatestVersion, type VersionedKind } from '../documentKinds';
import { useDocument } from '../hooks/useDocument';
import { useOpenDocument } from '../hooks/useOpenDocument';
import { DocumentRow } from './DocumentRow';

type DocumentKindRowProps = { eventId: string; kind: VersionedKind; documents: DocumentSummary[] };

/** Opens the newest version of `kind`, or creates the first. */
export function DocumentKindRow({ eventId, kind, documents }: DocumentKindRowProps) {
  const document = findLatestVersion(documents, kind);
  const { currentData: detail } = useDocument(document?.id);
  return document ? (
    <DocumentRow document={document} routeName="SendDocument" isOutdated={detail?.isOutdated} />
  ) : (
    <MissingDocumentRow eventId={eventId} kind={kind} />
  );
}

function MissingDocumentRow({ eventId, kind }: { eventId: string; kind: VersionedKind }) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument(eventId);
  const [createDraft, isCreating] = useAsyncAction(() => openDocument(kind));
  const progressColor = useColor('primary');
  return (
    <ListRow
      title={t(`documents.kinds.${kind}`)}
      subtitle={t('documents.notSentYet')}
      leading={<IconTile icon={documentIcons[kind]} tone="neutral" />}
      trailing={isCreating && <ActivityIndicator color={progressColor} />}
      onPress={createDraft}
    />
  );
}
