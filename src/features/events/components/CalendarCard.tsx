import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '@/api';
import { Card, Icon, MonthCalendar, Row, Text } from '@/components';
import { joinDetails } from '@/i18n';
import { borderWidth, type ColorName, radius, spacing, useColor } from '@/theme';

const MARKER_COLORS = { confirmed: 'borderFocus', unconfirmed: 'warning', completed: 'textSecondary' } as const;

type MarkerKind = keyof typeof MARKER_COLORS;
type CalendarCardProps = {
  days: CalendarDay[];
  month: string;
  selectedDate: string;
  onChangeMonth: (monthStart: string) => void;
  onSelectDate: (date: string) => void;
};

/** A day with several events takes the marker of the least advanced one. */
function getMarkerKind({ eventCount, confirmedCount, completedCount }: CalendarDay): MarkerKind {
  if (confirmedCount + completedCount < eventCount) {
    return 'unconfirmed';
  }
  return confirmedCount > 0 ? 'confirmed' : 'completed';
}

function Marker({ kind, isSelected }: { kind: MarkerKind; isSelected?: boolean }) {
  const colorName: ColorName = isSelected ? 'textOnSelected' : MARKER_COLORS[kind];
  const color = useColor(colorName);
  if (kind === 'completed') {
    return <Icon icon={Check} color={colorName} size="badge" />;
  }
  return <View style={[styles.dot, { borderColor: color }, kind === 'confirmed' && { backgroundColor: color }]} />;
}

export function CalendarCard({ days, ...calendarProps }: CalendarCardProps) {
  const { t } = useTranslation();
  const markerEntries = days.map((day) => {
    const kind = getMarkerKind(day);
    const label = joinDetails(t('common.eventCount', { count: day.eventCount }), t(`events.markers.${kind}`));
    return [
      day.date,
      { label, symbol: <Marker kind={kind} isSelected={day.date === calendarProps.selectedDate} /> },
    ] as const;
  });
  return (
    <Card gap="xs" style={styles.card}>
      <MonthCalendar {...calendarProps} markers={Object.fromEntries(markerEntries)} />
      <Row justify="center" wrap aria-hidden style={styles.legend}>
        {(Object.keys(MARKER_COLORS) as MarkerKind[]).map((kind) => (
          <Row key={kind} gap="xs">
            <Marker kind={kind} />
            <Text variant="caption" color="textSecondary">
              {t(`events.markers.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  legend: { rowGap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill, borderWidth: borderWidth.emphasis },
});
