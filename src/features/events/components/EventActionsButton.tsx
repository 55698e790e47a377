import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import { MenuButton } from '@/components';
import { useAppNavigation } from '@/navigation';

import { isOpenStatus } from '../eventStatus';
import { useStatusActions } from '../hooks/useStatusActions';
import { CancelEventSheet } from './CancelEventSheet';
import { EventEditSheet } from './EventEditSheet';

export function EventActionsButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmEvent, completeEvent } = useStatusActions(event);
  const [openSheet, setOpenSheet] = useState<'rename' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOpen = isOpenStatus(event.status);
  const isConfirmed = event.status === 'confirmed';
  const actions = [
    { label: t('events.edit.title'), icon: Pencil, onPress: () => setOpenSheet('rename') },
    isOpen && !isConfirmed && { label: t('events.steps.confirm.action'), icon: CircleCheck, onPress: confirmEvent },
    isConfirmed && { label: t('events.steps.complete.action'), icon: CheckCheck, onPress: completeEvent },
    {
      label: t('requests.form.bookAgain'),
      icon: Repeat,
      onPress: () => navigation.navigate('RequestEditor', { eventId: event.id }),
    },
    isOpen && {
      label: t('events.cancel.submit'),
      icon: Ban,
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
  ];
  return (
    <>
      <MenuButton variant="headerSubtle" title={event.title} actions={actions} />
      {openSheet === 'rename' && <EventEditSheet event={event} section="title" onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelEventSheet eventId={event.id} onClose={closeSheet} />}
    </>
  );
}
