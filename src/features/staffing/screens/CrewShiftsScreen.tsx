import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api';
import { Badge, DateTile, Header, ListCard, ListRow, QueryList, Row, Screen, StatusBadge, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';
import { spacing } from '@/theme';

import { UnconfirmedBadge } from '../components/UnconfirmedBadge';
import { useFormatShiftTimes } from '../hooks/useFormatShiftTimes';
import { useOwnShifts } from '../hooks/useOwnShifts';

function OwnShiftCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getToday, toLocalDate } = useLocale();
  const formatShiftTimes = useFormatShiftTimes();
  return (
    <ListCard>
      <ListRow
        title={joinDetails(formatShiftTimes(shift), t('common.hours', { hours: Number(shift.hours) }))}
        subtitle={shift.event.title}
        leading={<DateTile value={shift.start} />}
        onPress={() => navigation.navigate('CrewEvent', { eventId: shift.event.id })}
      >
        {Boolean(shift.event.venue) && (
          <Text variant="bodySmall" color="textSecondary">
            {shift.event.venue}
          </Text>
        )}
        <Row gap="xs" wrap style={{ paddingTop: spacing.xxs }}>
          {toLocalDate(shift.start) === getToday() && <Badge tone="accent" label={t('common.today')} />}
          {Boolean(shift.duty) && <Badge tone="success" label={shift.duty} />}
          <UnconfirmedBadge event={shift.event} />
          {shift.event.status === 'cancelled' && <StatusBadge status="event.cancelled" />}
        </Row>
      </ListRow>
    </ListCard>
  );
}

export function CrewShiftsScreen() {
  const { t } = useTranslation();
  const { business } = useAccount();
  const query = useOwnShifts();
  return (
    <Screen header={<Header title={t('tabs.Shifts')} subtitle={business.name} />}>
      <QueryList
        query={query}
        renderItem={(shift) => <OwnShiftCard shift={shift} />}
        emptyState={{ icon: CalendarClock, title: t('staffing.emptyTitle'), message: t('staffing.crewEmptyMessage') }}
      />
    </Screen>
  );
}
