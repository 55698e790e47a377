import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileCode from 'lucide-react-native/icons/file-code';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type DocumentDetail,
  type InvoiceDetail,
  useDeleteInvoiceMutation,
  useSendInvoiceReminderMutation,
} from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { ActionRow, ListCard, useOverlays } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { CreditNoteSheet } from './CreditNoteSheet';

export function InvoiceActions({ invoice, corrections, document }: InvoiceDetail & { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatList, formatMoney } = useLocale();
  const { confirm, showToast } = useOverlays();
  const navigation = useAppNavigation();
  const [sendReminder] = useSendInvoiceReminderMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [shareDownload] = useShareDownloadMutation();
  const [isCrediting, setIsCrediting] = useState(false);
  const { id, remindedAt } = invoice;
  const isDraft = invoice.status === 'draft';

  async function confirmReminder(): Promise<void> {
    const email = formatList(document.recipients.map((recipient) => recipient.email));
    const message = t('billing.requestMessage', { email, amount: formatMoney(invoice.amountDue) });
    if (await confirm({ title: t('billing.reminder.title'), message, confirmLabel: t('common.send') })) {
      await sendReminder({ id }).unwrap();
      showToast(t('billing.reminder.sent'));
    }
  }

  async function discardDraft(): Promise<void> {
    if (
      await confirm({ title: t('documents.discardTitle'), confirmLabel: t('discard.confirm'), isDestructive: true })
    ) {
      await deleteInvoice({ id }).unwrap();
      navigation.goBack();
    }
  }

  return (
    <>
      <ListCard>
        {!isDraft && Number(invoice.amountDue) > 0 && (
          <ActionRow
            label={t('billing.reminder.title')}
            description={remindedAt ? t('billing.reminder.last', { date: formatDate(remindedAt) }) : undefined}
            icon={BellRing}
            onPress={confirmReminder}
          />
        )}
        {corrections.canCredit && (
          <ActionRow label={t('billing.credit.create')} icon={Undo2} onPress={() => setIsCrediting(true)} />
        )}
        <ActionRow
          label={t('billing.openEvent')}
          description={invoice.eventTitle}
          icon={CalendarDays}
          onPress={() => navigation.navigate('EventDetail', { eventId: invoice.eventId })}
        />
        {isDraft ? (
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
