import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DocumentSummary, useListEventDocumentsQuery } from '@/api';
import { IconTile, ListCard, ListRow, QueryView, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation';

import { findLatestVersion, isEarlierVersion, type VersionedKind } from '../documentKinds';
import { ClientLinkRow } from './ClientLinkRow';
import { DocumentKindRow } from './DocumentKindRow';
import { DocumentRow } from './DocumentRow';
import { UnsentQuoteCard } from './UnsentQuoteCard';

type DocsTabProps = {
  eventId: string;
  /** The unsent document that is shown first, in place of `invoices`. */
  featuredKind?: VersionedKind;
  invoices?: ReactNode;
};

export function DocsTab(props: DocsTabProps) {
  return (
    <QueryView query={useListEventDocumentsQuery({ id: props.eventId })}>
      {(documents) => <DocumentSections {...props} documents={documents} />}
    </QueryView>
  );
}

function DocumentSections({
  eventId,
  featuredKind,
  invoices,
  documents,
}: DocsTabProps & { documents: DocumentSummary[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const featuredDocument = featuredKind && findLatestVersion(documents, featuredKind);
  const earlierVersions = documents.filter((document) => isEarlierVersion(documents, document));
  const renderRow = (kind: VersionedKind) =>
    kind !== featuredDocument?.kind && <DocumentKindRow eventId={eventId} kind={kind} documents={documents} />;
  return (
    <>
      {featuredDocument ? <UnsentQuoteCard document={featuredDocument} /> : invoices}
      <SectionHeader title={t('documents.forClient')} />
      <ListCard>
        {renderRow('proposal')}
        {renderRow('contract')}
        <ClientLinkRow eventId={eventId} />
      </ListCard>
      {featuredDocument && invoices}
      <SectionHeader title={t('documents.forTeam')} detail={t('documents.noPrices')} />
      <ListCard>
        {renderRow('beo')}
        {renderRow('runsheet')}
        <ListRow
          title={t('documents.editRunSheet')}
          leading={<IconTile icon={Clock} />}
          onPress={() => navigation.navigate('RunSheet', { eventId })}
        />
      </ListCard>
      {earlierVersions.length > 0 && (
        <>
          <SectionHeader title={t('documents.earlierVersions')} />
          <ListCard>
            {earlierVersions.map((document) => (
              <DocumentRow key={document.id} document={document} routeName="DocumentViewer" hasVersionLabel />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
