import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type DocumentSummary, useListEventDocumentsQuery } from '@/api';
import { IconTile, ListCard, ListRow, QueryView, SectionHeader, useAsyncAction } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useColor } from '@/theme';

import { documentIcons, findLatestVersion, isEarlierVersion, type VersionedKind } from '../documentKinds';
import { useDocument } from '../hooks/useDocument';
import { useOpenDocument } from '../hooks/useOpenDocument';
import { ClientLinkRow } from './ClientLinkRow';
import { DocumentRow } from './DocumentRow';

export function DocsTab({ eventId, invoices }: { eventId: string; invoices?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documentsQuery = useListEventDocumentsQuery({ id: eventId });

  function renderRow(documents: DocumentSummary[], kind: VersionedKind) {
    const document = findLatestVersion(documents, kind);
    return document ? <LatestVersionRow document={document} /> : <MissingDocumentRow eventId={eventId} kind={kind} />;
  }

  return (
    <QueryView query={documentsQuery} skeleton="rows">
      {(documents) => (
        <>
          {invoices}
          <SectionHeader title={t('documents.forClient')} />
          <ListCard>
            {renderRow(documents, 'proposal')}
            {renderRow(documents, 'contract')}
            <ClientLinkRow eventId={eventId} />
          </ListCard>
          <SectionHeader title={t('documents.forTeam')} detail={t('documents.noPrices')} />
          <ListCard>
            {renderRow(documents, 'beo')}
            {renderRow(documents, 'runsheet')}
            <ListRow
              title={t('documents.editRunSheet')}
              leading={<IconTile icon={Clock} />}
              onPress={() => navigation.navigate('RunSheet', { eventId })}
            />
          </ListCard>
          <EarlierVersions documents={documents.filter((document) => isEarlierVersion(documents, document))} />
        </>
      )}
    </QueryView>
  );
}

/** Loading the detail here also caches it, so that the document can be sent offline. */
function LatestVersionRow({ document }: { document: DocumentSummary }) {
  const { currentData: detail } = useDocument(document.id);
  return <DocumentRow document={document} routeName="SendDocument" isOutdated={detail?.isOutdated} />;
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

function EarlierVersions({ documents }: { documents: DocumentSummary[] }) {
  const { t } = useTranslation();
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('documents.earlierVersions')} />
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} routeName="DocumentViewer" hasVersionLabel />
        ))}
      </ListCard>
    </>
  );
}
