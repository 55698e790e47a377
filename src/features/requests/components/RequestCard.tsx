import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { QuoteRequestSummary } from '@/api';
import { Card, Column, DateTile, Notice, Row, SplitRow, StatusBadge, Text, useFormatAllergens } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useMarginLabel } from '../hooks/useMarginLabel';
import { ScheduleWarnings } from './ScheduleWarnings';

export function RequestCard({ request }: { request: QuoteRequestSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatElapsed, formatTime, formatWholeMoney } = useLocale();
  const formatAllergens = useFormatAllergens();
  const { booker, review } = request;
  const margin = useMarginLabel(review);
  const allergens = formatAllergens(review?.allergenMatches.map((match) => match.allergen) ?? []);
  const source = request.sourceEventId ? 'repeat' : request.channel;
  const sourceLabel = t(`requests.source.${source}`, { name: booker?.company || booker?.name });
  return (
    <Card gap="sm" onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}>
      <Row align="flex-start">
        <DateTile value={request.serviceAt} />
        <Column gap="xxs" fill>
          <SplitRow gap="sm" align="flex-start">
            <Text variant="title" fill>
              {request.endClient}
            </Text>
            <Text variant="heading3">{formatWholeMoney(request.revenue)}</Text>
          </SplitRow>
          <SplitRow gap="sm">
            <Text variant="bodySmall" color="textSecondary" fill>
              {joinDetails(t('common.guestCount', { count: request.headcount }), request.packageName)}
            </Text>
            {margin && (
              <Text variant="label" color={margin.tone}>
                {margin.label}
              </Text>
            )}
            {request.status !== 'pending' && <StatusBadge status={`request.${request.status}`} />}
          </SplitRow>
          <SplitRow gap="sm">
            <Text variant="caption" color="textTertiary" fill>
              {joinDetails(formatTime(request.serviceAt), sourceLabel)}
            </Text>
            <Text variant="caption" color="textTertiary">
              {formatElapsed(request.createdAt)}
            </Text>
          </SplitRow>
        </Column>
      </Row>
      {allergens !== '' && (
        <Notice tone="danger" icon={TriangleAlert} message={t('requests.warning.allergy', { allergens })} />
      )}
      {review && <ScheduleWarnings serviceAt={request.serviceAt} sameDayEvents={review.sameDayEvents} />}
    </Card>
  );
}
