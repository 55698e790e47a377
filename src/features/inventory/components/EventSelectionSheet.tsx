import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api';
import { Button, OptionRow, QueryList, Row, Sheet, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

type EventSelectionSheetProps = {
  locationId: string;
  initialIds: string[];
  /** Undefined restores the default selection. */
  onChange: (eventIds: string[] | undefined) => void;
  onClose: () => void;
};

export function EventSelectionSheet({ locationId, initialIds, onChange, onClose }: EventSelectionSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function toggleEvent(eventId: string): void {
    setSelectedIds((ids) => (ids.includes(eventId) ? ids.filter((id) => id !== eventId) : [...ids, eventId]));
  }

  function applySelection(eventIds: string[] | undefined): void {
    onChange(eventIds);
    onClose();
  }

  return (
    <Sheet
      title={t('inventory.shortfalls.chooseEvents')}
      onClose={onClose}
      hasList
      footer={
        <Row gap="sm" wrap>
          <Button
            label={t('inventory.shortfalls.defaultPeriod')}
            variant="secondary"
            onPress={() => applySelection(undefined)}
          />
          <Button
            label={t('common.done')}
            fill
            isDisabled={selectedIds.length === 0}
            onPress={() => applySelection(selectedIds)}
          />
        </Row>
      }
    >
      <QueryList
        query={usePagedQuery('listOpenEvents', { locationId })}
        variant="rows"
        header={<Text color="textSecondary">{t('inventory.shortfalls.selectionHelp')}</Text>}
        emptyState={{ icon: CalendarDays, title: t('inventory.shortfalls.noEvents') }}
        renderItem={(event) => (
          <OptionRow
            role="checkbox"
            title={event.title}
            subtitle={joinDetails(
              formatDate(event.serviceAt),
              t('common.guestCount', { count: event.headcount }),
              t(`status.event.${event.status}`),
            )}
            isChecked={selectedIds.includes(event.id)}
            onPress={() => toggleEvent(event.id)}
          />
        )}
      />
    </Sheet>
  );
}
