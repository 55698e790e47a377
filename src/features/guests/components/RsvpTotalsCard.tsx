import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { type GuestSummary, useSendGuestInvitationsMutation, useSendGuestRemindersMutation } from '@/api';
import { Button, Card, Column, Notice, ProgressBar, Row, Text, useOverlays } from '@/components';
import { useLocale } from '@/i18n';

import { RSVP_VALUES } from './GuestFields';

export function RsvpTotalsCard({ eventId, summary }: { eventId: string; summary: GuestSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const counts = { yes: summary.yesCount, no: summary.noCount, invited: summary.unansweredCount };
  const progress = t('guests.totals.progress', { accepted: summary.yesCount, count: summary.headcount });
  return (
    <Card>
      <Row wrap>
        {RSVP_VALUES.map((rsvp) => (
          <Column key={rsvp} gap="none" accessible style={{ flexGrow: 1 }}>
            <Text variant="heading1" color={rsvp === 'yes' ? 'textLink' : 'textPrimary'} isNumeric>
              {formatNumber(counts[rsvp])}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`guests.rsvp.${rsvp}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="xs">
        <ProgressBar ratio={summary.yesCount / summary.headcount} label={progress} />
        <Text variant="bodySmall" color="textSecondary">
          {progress}
        </Text>
      </Column>
      {summary.excessCount > 0 && (
        <Notice tone="warning" icon={Users} message={t('guests.totals.excess', { count: summary.excessCount })} />
      )}
      {summary.isRsvpOpen && summary.invitableCount > 0 && (
        <EmailButton eventId={eventId} kind="invite" count={summary.invitableCount} />
      )}
      {summary.isRsvpOpen && summary.remindableCount > 0 && (
        <EmailButton eventId={eventId} kind="remind" count={summary.remindableCount} />
      )}
    </Card>
  );
}

function EmailButton({ eventId, kind, count }: { eventId: string; kind: 'invite' | 'remind'; count: number }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const [sendInvitations] = useSendGuestInvitationsMutation();
  const [sendReminders] = useSendGuestRemindersMutation();
  const label = t(`guests.emails.${kind}`, { count });

  async function sendEmails(): Promise<void> {
    if (await confirm({ title: label, message: t('guests.emails.message'), confirmLabel: t('common.send') })) {
      const { guestCount } = await (kind === 'invite' ? sendInvitations : sendReminders)({ id: eventId }).unwrap();
      showToast(t('guests.emails.sending', { count: guestCount }));
    }
  }

  return (
    <Button variant="secondary" isSmall icon={kind === 'invite' ? Mail : BellRing} label={label} onPress={sendEmails} />
  );
}
