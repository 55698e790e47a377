import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Trans, useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import { Badge, Button, Card, Column, Row, Text } from '@/components';
import { useOpenInvoice } from '@/features/billing';
import { DeliveryNotice, useLatestDocument, useOpenDocument } from '@/features/documents';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { getUnsentQuoteKind } from '../eventStatus';
import { useStatusActions } from '../hooks/useStatusActions';

type NextStep = NonNullable<EventDetail['nextStep']>;

function useStepActions(event: EventDetail): Record<NextStep, () => unknown> {
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument(event.id);
  const openInvoice = useOpenInvoice();
  const { confirmEvent, completeEvent } = useStatusActions(event);
  const openPayments = () => navigation.navigate('EventDetail', { eventId: event.id, tab: 'payments' });
  return {
    send_proposal: () => openDocument('proposal'),
    send_contract: () => openDocument('contract'),
    await_signature: () => openDocument('contract'),
    request_deposit: openPayments,
    await_deposit: openPayments,
    confirm: confirmEvent,
    send_deposit_invoice: () => openInvoice(event.id, 'deposit'),
    send_invoice: () => openInvoice(event.id, 'final'),
    complete: completeEvent,
    collect_balance: openPayments,
    settle_cancellation: openPayments,
  };
}

/** Reports a send that is queued, in progress or failed, and so has not moved the event to its next step. */
function QuoteDeliveryNotice({ eventId, kind }: { eventId: string; kind: 'proposal' | 'contract' }) {
  const document = useLatestDocument(eventId, kind);
  return document && <DeliveryNotice document={document} />;
}

export function NextStepCard({ event, step }: { event: EventDetail; step: NextStep }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const actions = useStepActions(event);
  const quoteKind = getUnsentQuoteKind(event);
  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="heading3" role="heading">
            {t(`events.steps.${step}.title`)}
          </Text>
          <Badge tone="accent" icon={ArrowRight} label={t('events.nextStep')} />
        </Row>
        <Text color="textSecondary">
          <Trans
            i18nKey={`events.steps.${step}.message`}
            values={{ deposit: formatMoney(event.depositAmount), balance: formatMoney(event.balanceDue) }}
            components={{ amount: <Text variant="buttonSmall" /> }}
          />
        </Text>
      </Column>
      {quoteKind && <QuoteDeliveryNotice eventId={event.id} kind={quoteKind} />}
      <Button label={t(`events.steps.${step}.action`)} onPress={actions[step]} />
    </Card>
  );
}
