import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { type Invoice, type Recipient, useSendInvoiceReminderMutation } from '@/api';
import { Button, Text, useOverlays } from '@/components';
import { useLocale } from '@/i18n';

export function ReminderButton({ invoice, recipients }: { invoice: Invoice; recipients: Recipient[] }) {
  const { t } = useTranslation();
  const { formatDate, formatList, formatMoney } = useLocale();
  const { confirm, showToast } = useOverlays();
  const [sendReminder] = useSendInvoiceReminderMutation();
  const { id, remindedAt } = invoice;

  async function confirmReminder(): Promise<void> {
    const email = formatList(recipients.map((recipient) => recipient.email));
    const message = t('billing.requestMessage', { email, amount: formatMoney(invoice.amountDue) });
    if (await confirm({ title: t('billing.reminder.title'), message, confirmLabel: t('common.send') })) {
      await sendReminder({ id }).unwrap();
      showToast(t('billing.reminder.sent'));
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        isSmall
        icon={BellRing}
        label={t('billing.reminder.title')}
        onPress={confirmReminder}
      />
      {remindedAt !== null && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('billing.reminder.last', { date: formatDate(remindedAt) })}
        </Text>
      )}
    </>
  );
}
