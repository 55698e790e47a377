import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CostedShift, QueryState, RosterShift, RosterTotals } from '@/api';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconTile,
  ListRow,
  type ListSection,
  QuerySectionList,
  Row,
  SectionHeader,
  Text,
} from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { useFormatShiftTimes } from '../hooks/useFormatShiftTimes';

function LabourCard({ totals: { shiftCount, totalCost, totalHours, unassignedCount } }: { totals: RosterTotals }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Column gap="xxs">
          <Text variant="label" color="textSecondary">
            {t('staffing.labourCost')}
          </Text>
          <Text variant="heading1" isNumeric>
            {formatMoney(totalCost)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              t('staffing.shiftCount', { count: shiftCount }),
              t('common.hours', { hours: Number(totalHours) }),
            )}
          </Text>
        </Column>
        {unassignedCount > 0 && (
          <Badge tone="warning" icon={UserRoundPlus} label={t('staffing.toFill', { shifts: unassignedCount })} />
        )}
      </Row>
    </Card>
  );
}

function ShiftRow({ shift, onPress }: { shift: RosterShift; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const formatShiftTimes = useFormatShiftTimes();
  return (
    <ListRow
      title={shift.userName ?? t('staffing.unassigned')}
      titleColor={shift.userName ? undefined : 'warning'}
      subtitle={joinDetails(formatShiftTimes(shift), shift.duty)}
      leading={shift.userName ? <Avatar name={shift.userName} /> : <IconTile icon={UserRoundPlus} tone="warning" />}
      trailing={
        <>
          <Text variant="bodyStrong" isNumeric>
            {formatMoney(shift.cost)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('common.hours', { hours: Number(shift.hours) })}
          </Text>
        </>
      }
      onPress={onPress}
    >
      {shift.hasOverlap && (
        <Row>
          <Badge tone="warning" icon={TriangleAlert} label={t('staffing.hasOverlap')} />
        </Row>
      )}
    </ListRow>
  );
}

type RosterListProps = {
  query: QueryState<RosterShift[]>;
  totals: RosterTotals | undefined;
  /** The Staff tab leaves the titles out, because all its shifts have the same event. */
  hasEventTitles?: boolean;
  onAdd?: () => void;
  onEdit: (shift: CostedShift) => void;
  header?: ReactNode;
};

/** One card of shifts per day and event, below their total. */
export function RosterList({ query, totals, hasEventTitles, onAdd, onEdit, header }: RosterListProps) {
  const { t } = useTranslation();
  const { formatDate, toLocalDate } = useLocale();

  function buildSections(shifts: RosterShift[]): ListSection[] {
    const sections = new Map<string, ListSection>();
    for (const shift of shifts) {
      const id = `${toLocalDate(shift.start)}/${shift.event.id}`;
      const section: ListSection = sections.get(id) ?? {
        id,
        heading: <SectionHeader title={formatDate(shift.start)} detail={hasEventTitles ? shift.event.title : ''} />,
        rows: [],
      };
      section.rows.push(<ShiftRow key={shift.id} shift={shift} onPress={() => onEdit(shift)} />);
      sections.set(id, section);
    }
    return [...sections.values()];
  }

  return (
    <QuerySectionList
      query={query}
      buildSections={buildSections}
      header={
        <>
          {totals && totals.shiftCount > 0 && <LabourCard totals={totals} />}
          {header}
        </>
      }
      emptyState={{
        icon: CalendarClock,
        title: t('staffing.emptyTitle'),
        message: t('staffing.emptyMessage'),
        action: onAdd && { label: t('staffing.addShift'), icon: Plus, onPress: onAdd },
      }}
    />
  );
}
