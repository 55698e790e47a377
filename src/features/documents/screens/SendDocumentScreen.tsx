import History from 'lucide-react-native/icons/history';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '@/api';
import {
  Header,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  QueryBoundary,
  Screen,
  ScrollBody,
  useFormValue,
} from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { DocumentMenu } from '../components/DocumentMenu';
import { DocumentPreviewCard } from '../components/DocumentPreviewCard';
import { DocumentSkeleton } from '../components/DocumentSkeleton';
import { RecipientsCard } from '../components/RecipientsCard';
import { SendBar } from '../components/SendBar';
import { ShareDocumentButton } from '../components/ShareDocumentButton';
import { TotalsCard } from '../components/TotalsCard';
import { useDocument } from '../hooks/useDocument';
import { useFormatTitle } from '../hooks/useFormatTitle';
import { useSendForm } from '../hooks/useSendForm';

const MAX_NOTE_LENGTH = 2000;

export function SendDocumentScreen({ route }: ScreenProps<'SendDocument'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const documentQuery = useDocument(documentId);
  const document = documentQuery.currentData;
  const formatTitle = useFormatTitle();
  return (
    <Screen
      header={
        <Header
          isPlain
          title={document ? formatTitle(document) : t('documents.title')}
          subtitle={document?.eventTitle}
          actions={
            <>
              <ShareDocumentButton documentId={documentId} />
              {document && <DocumentMenu document={document} />}
            </>
          }
        />
      }
    >
      <QueryBoundary query={documentQuery} skeleton={<DocumentSkeleton />}>
        {(loadedDocument) => <SendForm key={documentId} document={loadedDocument} onRefresh={documentQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

function SendForm({ document, onRefresh }: { document: DocumentDetail; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, submit, saveNote } = useSendForm(document);
  const recipients = useFormValue(form, (values) => values.recipients);
  const isNotePrinted = document.kind === 'proposal' && !document.isFrozen;
  const canSign =
    document.kind === 'contract' && document.status !== 'signed' && document.isLatest && document.isEventOpen;
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {document.isOutdated && <Notice tone="warning" icon={History} message={t('documents.outdatedNotice')} />}
        <DocumentPreviewCard documentId={document.id} />
        {document.totals && <TotalsCard totals={document.totals} />}
        <RecipientsCard recipients={recipients} onChange={(value) => form.setFieldValue('recipients', value)} />
        <form.AppField name="note">
          {(field) => (
            <field.TextField
              label={t('documents.note')}
              help={isNotePrinted ? t('documents.printedNoteHelp') : t('documents.noteHelp')}
              maxLength={MAX_NOTE_LENGTH}
              multiline
              onBlur={saveNote}
            />
          )}
        </form.AppField>
        {canSign && (
          <ListCard>
            <ListRow
              title={t('documents.sign.title')}
              subtitle={t('documents.sign.description')}
              leading={<IconTile icon={Signature} />}
              onPress={() => navigation.navigate('SignContract', { documentId: document.id })}
            />
          </ListCard>
        )}
      </ScrollBody>
      <SendBar document={document} hasRecipients={recipients.length > 0} onSend={submit} />
    </>
  );
}
