import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { addDays, getMonthStart, joinDetails, useLocale } from '@/i18n';
import { radius, size, spacing, useTheme } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { IconButton } from './IconButton';

type DayMarker = { label: string; symbol: ReactNode };
type DaySelection = { selectedDate: string; onSelectDate: (date: string) => void; markers?: Record<string, DayMarker> };
/** `month` is any date in the month that is shown. */
type MonthCalendarProps = DaySelection & { month: string; onChangeMonth: (monthStart: string) => void };

const REFERENCE_SUNDAY = '2023-01-01';
const MAX_GRID_FONT_SCALE = 1.4;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const DaySelectionContext = createContext<DaySelection | null>(null);
const EmptyHeader = () => null;

function Day({ date }: { date?: DateData }) {
  const selection = use(DaySelectionContext);
  const { color } = useTheme();
  const { formatDate, formatNumber, getToday } = useLocale();
  if (!date || !selection) {
    return null;
  }
  const isSelected = date.dateString === selection.selectedDate;
  const marker = selection.markers?.[date.dateString];
  const restingColor = date.dateString < getToday() ? 'textTertiary' : 'textPrimary';
  return (
    <Touchable
      aria-label={joinDetails(formatDate(date.dateString, 'long'), marker?.label)}
      aria-selected={isSelected}
      onPress={() => selection.onSelectDate(date.dateString)}
      style={[
        styles.day,
        date.dateString === getToday() && { backgroundColor: color.primarySubtle },
        isSelected && { backgroundColor: color.selected },
      ]}
    >
      <Text
        variant={marker || isSelected ? 'button' : 'bodyLarge'}
        color={isSelected ? 'textOnSelected' : restingColor}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatNumber(date.day)}
      </Text>
      {selection.markers && <View style={styles.marker}>{marker?.symbol}</View>}
    </Touchable>
  );
}

/** The library lays out the grid. Names and digits come from the app's locale formats. */
export function MonthCalendar({ month, onChangeMonth, ...selection }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, language } = useLocale();
  const weekdays = Array.from({ length: 7 }, (_, index) => addDays(REFERENCE_SUNDAY, firstWeekday + index));
  useAnnouncement(formatDate(month, 'monthYear'));
  return (
    <View>
      <Row gap="none">
        <Text variant="heading3" role="heading" fill style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            isCentered
            fill
          >
            {/* Arabic does not abbreviate weekday names. */}
            {formatDate(weekday, language === 'ar' ? 'weekdayNarrow' : 'weekday')}
          </Text>
        ))}
      </Row>
      <DaySelectionContext value={selection}>
        <Calendar
          initialDate={getMonthStart(month)}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DaySelectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingStart: spacing.sm },
  weekdays: { paddingBottom: spacing.xs },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: size.touchTargetMin,
    maxWidth: '100%',
    minHeight: size.touchTargetMin,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  marker: { height: spacing.md, alignItems: 'center', justifyContent: 'center' },
});
