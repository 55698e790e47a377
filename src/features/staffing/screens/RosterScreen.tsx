import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extendRefetch, useAllPagesQuery, useGetRosterTotalsQuery } from '@/api';
import { Header, HeaderButton, IconButton, Row, Screen, Text, useAnnouncement } from '@/components';
import { addDays, useLocale } from '@/i18n';

import { RosterList } from '../components/RosterList';
import { ShiftSheet } from '../components/ShiftSheet';
import type { ShiftTarget } from '../hooks/useShiftForm';

const DAYS_PER_WEEK = 7;

export function RosterScreen() {
  const { t } = useTranslation();
  const { formatDate, getToday } = useLocale();
  const [startDate, setStartDate] = useState(getToday);
  const [sheetTarget, setSheetTarget] = useState<ShiftTarget | null>(null);
  const shiftsQuery = useAllPagesQuery('listRosterShifts', { startDate });
  const totalsQuery = useGetRosterTotalsQuery({ startDate });
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const addShift = () => setSheetTarget({});
  const weekTitle = t('staffing.times', { start: formatDate(startDate), end: formatDate(endDate) });
  useAnnouncement(weekTitle);
  return (
    <Screen
      header={
        <Header
          title={t('staffing.roster')}
          actions={<HeaderButton variant="header" icon={Plus} label={t('staffing.addShift')} onPress={addShift} />}
        >
          <Row>
            <IconButton
              icon={ChevronLeft}
              variant="headerSubtle"
              label={t('staffing.previousWeek')}
              onPress={() => setStartDate(addDays(startDate, -DAYS_PER_WEEK))}
            />
            <Text variant="title" color="textOnHeader" isCentered fill>
              {weekTitle}
            </Text>
            <IconButton
              icon={ChevronRight}
              variant="headerSubtle"
              label={t('staffing.nextWeek')}
              onPress={() => setStartDate(addDays(startDate, DAYS_PER_WEEK))}
            />
          </Row>
        </Header>
      }
    >
      <RosterList
        query={{ ...extendRefetch(shiftsQuery, totalsQuery.refetch), error: shiftsQuery.error ?? totalsQuery.error }}
        totals={totalsQuery.currentData}
        hasEventTitles
        onAdd={addShift}
        onEdit={(shift) => setSheetTarget({ shift })}
      />
      {sheetTarget && <ShiftSheet {...sheetTarget} onClose={() => setSheetTarget(null)} />}
    </Screen>
  );
}
