import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import { Column, Header, Row, Skeleton, StatusBadge, Text, useIsNarrowWindow } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { spacing, typeScale } from '@/theme';

import { isOpenStatus } from '../eventStatus';
import { EventActionsButton } from './EventActionsButton';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" accessible>
      <Text variant="heading2" color="textOnHeader">
        {value}
      </Text>
      <Text variant="caption" color="textOnHeader">
        {label}
      </Text>
    </Column>
  );
}

export function EventHeaderSkeleton() {
  return (
    <>
      <Skeleton width="75%" height={typeScale.heading1.lineHeight} isOnHeader />
      <Skeleton width="55%" height={typeScale.heading1.lineHeight} isOnHeader />
    </>
  );
}

/** The Overview's header is expanded with the key figures. */
export function EventHeader({ event, isExpanded }: { event: EventDetail; isExpanded: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber, formatPercent, formatRelativeDay, formatWholeMoney } = useLocale();
  const isNarrowWindow = useIsNarrowWindow();
  const actions = <EventActionsButton event={event} />;
  if (!isExpanded) {
    const subtitle = joinDetails(
      formatDateTime(event.serviceAt),
      !isNarrowWindow && t('common.guestCount', { count: event.headcount }),
      !isNarrowWindow && t(`status.event.${event.status}`),
    );
    return <Header title={event.title} subtitle={subtitle} actions={actions} />;
  }
  const statusLine = (
    <Row gap="sm" wrap fill>
      <StatusBadge status={`event.${event.status}`} />
      <Text variant="label" color="textOnHeader">
        {isOpenStatus(event.status) ? formatRelativeDay(event.serviceAt) : formatDate(event.serviceAt, 'medium')}
      </Text>
    </Row>
  );
  const marginLabel = event.incompleteDishNames.length > 0 ? t('events.incompleteMargin') : t('profit.margin');
  return (
    <Header title={statusLine} actions={actions}>
      <Text variant="heading1" color="textOnHeader" role="heading" numberOfLines={2} style={{ marginTop: -spacing.sm }}>
        {event.title}
      </Text>
      {event.status !== 'cancelled' && (
        <Row gap="xxxl" wrap style={{ rowGap: spacing.xs }}>
          <Statistic label={t('common.guests')} value={formatNumber(event.headcount)} />
          <Statistic label={t('profit.parts.revenue')} value={formatWholeMoney(event.revenue)} />
          {event.marginPercent !== null && <Statistic label={marginLabel} value={formatPercent(event.marginPercent)} />}
        </Row>
      )}
    </Header>
  );
}
