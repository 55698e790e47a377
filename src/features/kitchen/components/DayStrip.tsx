import ListChecks from 'lucide-react-native/icons/list-checks';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, ScrollingRow, Text, Touchable } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { radius, size, spacing, typeScale, useTheme } from '@/theme';

type PlanDay = { date: string; isLoaded: boolean; dueCount: number; hasAdvanceNotice: boolean };
type DayStripProps = { days: PlanDay[]; selectedDate: string; onSelect: (date: string) => void };

function DayTab({ day, isSelected, onPress }: { day: PlanDay; isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  const { headerButton, headerControl } = useTheme().color;
  const color = isSelected ? 'textOnHeaderButton' : 'textOnHeader';
  const idleIcon = day.hasAdvanceNotice ? Moon : Minus;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails(
        formatDate(day.date, 'long'),
        day.isLoaded && t('kitchen.taskCount', { count: day.dueCount }),
        day.hasAdvanceNotice && joinDetails(t('status.flag.overnight'), t('kitchen.startsNextDay')),
      )}
      onPress={onPress}
      style={[styles.day, { backgroundColor: isSelected ? headerButton : headerControl }]}
    >
      <Text variant="caption" color={color}>
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text variant="heading3" color={color}>
        {formatNumber(day.date.slice(-2))}
      </Text>
      <Row gap="xs" style={styles.count}>
        {day.isLoaded && <Icon icon={day.dueCount > 0 ? ListChecks : idleIcon} color={color} size="badge" />}
        {day.dueCount > 0 && (
          <Text variant="caption" color={color}>
            {formatNumber(day.dueCount)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** The days share the header's width, and scroll on a narrow phone or with large text. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  return (
    <ScrollingRow role="tablist" gap="xs">
      {days.map((day) => (
        <DayTab key={day.date} day={day} isSelected={day.date === selectedDate} onPress={() => onSelect(day.date)} />
      ))}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: size.touchTargetMin,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  count: { minHeight: typeScale.caption.lineHeight },
});
