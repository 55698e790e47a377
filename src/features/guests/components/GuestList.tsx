import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extendRefetch, type Guest, type GuestSummary, usePagedQuery } from '@/api';
import { Button, ChipRow, IconButton, QueryList, Row, SearchInput, StickyBar, Text, useSearch } from '@/components';
import { useAppNavigation } from '@/navigation';

import { useGuestFilter } from '../hooks/useGuestFilter';
import { GuestRow } from './GuestRow';
import { GuestSheet } from './GuestSheet';
import { PlateCountsCard } from './PlateCountsCard';
import { RsvpLinkSheet } from './RsvpLinkSheet';
import { RsvpTotalsCard } from './RsvpTotalsCard';

type GuestListProps = { eventId: string; summary: GuestSummary; refetchSummary: () => unknown };
type OpenSheet = { name: 'link' } | { name: 'guest'; guest?: Guest };

export function GuestList({ eventId, summary, refetchSummary }: GuestListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { search, searchInputProps } = useSearch();
  const { filters, chipRowProps } = useGuestFilter(summary.meals);
  const guestsQuery = usePagedQuery('listGuests', { eventId, search, ...filters });
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasGuests = summary.guestCount > 0;

  const addAction = { icon: Plus, label: t('guests.add'), onPress: () => setOpenSheet({ name: 'guest' }) };
  const otherActions = [
    { icon: FileUp, label: t('guests.import.title'), onPress: () => navigation.navigate('GuestImport', { eventId }) },
  ];
  if (summary.isRsvpOpen) {
    otherActions.push({ icon: QrCode, label: t('guests.link.title'), onPress: () => setOpenSheet({ name: 'link' }) });
  }
  const emptyStateActions = {
    message: t('guests.emptyMessage'),
    action: addAction,
    children: (
      <Row gap="sm" justify="center" wrap>
        {otherActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" isSmall />
        ))}
      </Row>
    ),
  };

  return (
    <>
      <QueryList
        variant="rows"
        query={extendRefetch(guestsQuery, refetchSummary)}
        search={hasGuests ? search : undefined}
        header={
          hasGuests && (
            <>
              <RsvpTotalsCard eventId={eventId} summary={summary} />
              {summary.meals.length > 0 && <PlateCountsCard summary={summary} />}
              <SearchInput label={t('guests.search')} {...searchInputProps} />
              <ChipRow {...chipRowProps} />
            </>
          )
        }
        emptyState={{
          icon: Users,
          title: t(hasGuests ? 'common.noMatches' : 'guests.emptyTitle'),
          ...(!hasGuests && summary.isEditable && emptyStateActions),
        }}
        renderItem={(guest) => (
          <GuestRow
            guest={guest}
            meals={summary.meals}
            onPress={summary.isEditable ? () => setOpenSheet({ name: 'guest', guest }) : undefined}
          >
            {guest.hasSharedEmail && (
              <Text variant="caption" color="info">
                {t('guests.sharedEmail')}
              </Text>
            )}
          </GuestRow>
        )}
      />
      {hasGuests && summary.isEditable && (
        <StickyBar>
          <Row gap="sm" fill>
            <Button {...addAction} fill />
            {otherActions.map((action) => (
              <IconButton key={action.label} {...action} variant="secondary" />
            ))}
          </Row>
        </StickyBar>
      )}
      {openSheet?.name === 'link' && <RsvpLinkSheet eventId={eventId} onClose={closeSheet} />}
      {openSheet?.name === 'guest' && (
        <GuestSheet eventId={eventId} summary={summary} guest={openSheet.guest} onClose={closeSheet} />
      )}
    </>
  );
}
