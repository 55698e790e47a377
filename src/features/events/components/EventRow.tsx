import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventSummary } from '@/api';
import { Column, DateTile, Row, SplitRow, StatusBadge, Text, Touchable, useIsLargeText } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { spacing } from '@/theme';

export function EventRow({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWholeMoney, getToday } = useLocale();
  const navigation = useAppNavigation();
  const detailsBasis = useIsLargeText() ? '100%' : '45%';
  const year = formatDate(event.serviceAt, 'year');
  const details = joinDetails(
    year !== formatDate(getToday(), 'year') && year,
    formatTime(event.serviceAt),
    t('common.guestCount', { count: event.headcount }),
  );
  return (
    <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row style={styles.row}>
        <DateTile value={event.serviceAt} />
        <Column gap="xxs" fill>
          <SplitRow gap="sm" align="flex-start">
            <Text variant="title" numberOfLines={2} fill>
              {event.title}
            </Text>
            <Text variant="title">{formatWholeMoney(event.revenue)}</Text>
          </SplitRow>
          <Row gap="xs" wrap>
            <Column gap="xxs" style={[styles.details, { flexBasis: detailsBasis }]}>
              <Text variant="bodySmall" color="textSecondary">
                {details}
              </Text>
              <Text variant="caption" color="textTertiary" numberOfLines={1}>
                {event.venue || event.packageName}
              </Text>
            </Column>
            <StatusBadge status={`event.${event.status}`} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  details: { flexGrow: 1, flexShrink: 1 },
});
