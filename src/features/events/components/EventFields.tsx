import Boxes from 'lucide-react-native/icons/boxes';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Salad from 'lucide-react-native/icons/salad';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import { IconTile, ListCard, ListRow, type LucideIcon } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { isOpenStatus } from '../eventStatus';
import { ClientCard } from './ClientCard';
import { EventEditSheet } from './EventEditSheet';
import type { EventSection } from './EventSectionFields';

/** The event's details, as rows that open their editor while the status allows a change. */
export function EventFields({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useLocale();
  const [editedSection, setEditedSection] = useState<EventSection | null>(null);

  function renderRow(section: EventSection, icon: LucideIcon, label: string, value: string) {
    const isEditable =
      isOpenStatus(event.status) || section === 'notes' || (section === 'headcount' && event.status === 'completed');
    return (
      <ListRow
        overline={label}
        title={value || t('events.notSet')}
        titleColor={value ? 'textPrimary' : 'textTertiary'}
        leading={<IconTile icon={icon} />}
        onPress={isEditable ? () => setEditedSection(section) : undefined}
      />
    );
  }

  const packageText = joinDetails(
    event.packageName,
    t('requests.form.perHead', { price: formatMoney(event.pricePerHead) }),
  );
  return (
    <>
      <ListCard>
        {renderRow('serviceAt', Clock, t('common.serviceTime'), formatDateTime(event.serviceAt, 'full'))}
        {renderRow('venue', MapPin, t('common.venue'), event.venue)}
        {renderRow('price', Utensils, t('common.package'), packageText)}
        {renderRow('headcount', Users, t('common.guests'), formatNumber(event.headcount))}
      </ListCard>
      <ClientCard event={event} onEditContact={() => setEditedSection('contact')} />
      <ListCard>
        {renderRow('dietaryNotes', Salad, t('events.edit.dietaryNotes'), event.dietaryNotes)}
        {renderRow('location', Boxes, t('events.edit.location'), event.locationName)}
        {renderRow('notes', StickyNote, t('events.edit.notes'), event.notes)}
      </ListCard>
      {editedSection && <EventEditSheet event={event} section={editedSection} onClose={() => setEditedSection(null)} />}
    </>
  );
}
