import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileCode from 'lucide-react-native/icons/file-code';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InvoiceDetail, useDeleteInvoiceMutation } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { ActionRow, ListCard } from '@/components';
import { useDiscardDraft } from '@/features/documents';
import { useAppNavigation } from '@/navigation';

import { CreditNoteSheet } from './CreditNoteSheet';

export function InvoiceActions({ invoice, corrections }: InvoiceDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [shareDownload] = useShareDownloadMutation();
  const [isCrediting, setIsCrediting] = useState(false);
  const { id } = invoice;
  const discardDraft = useDiscardDraft(() => deleteInvoice({ id }).unwrap());
  return (
    <>
      <ListCard>
        {corrections.canCredit && (
          <ActionRow label={t('billing.credit.create')} icon={Undo2} onPress={() => setIsCrediting(true)} />
        )}
        <ActionRow
          label={t('billing.openEvent')}
          description={invoice.eventTitle}
          icon={CalendarDays}
          onPress={() => navigation.navigate('EventDetail', { eventId: invoice.eventId })}
        />
        {invoice.status === 'draft' ? (
          <ActionRow label={t('documents.discard')} icon={Trash} isDestructive onPress={discardDraft} />
        ) : (
          <ActionRow
            label={t('billing.shareUbl')}
            icon={FileCode}
            onPress={() => shareDownload({ path: `/invoices/${id}/ubl`, fileName: `${invoice.number}.xml` }).unwrap()}
          />
        )}
      </ListCard>
      {isCrediting && (
        <CreditNoteSheet invoice={invoice} corrections={corrections} onClose={() => setIsCrediting(false)} />
      )}
    </>
  );
}
