import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListLocationsQuery } from '@/api';
import { Button, Header, QueryBoundary, Screen, SegmentedControl } from '@/components';

import { LocationSheet } from '../components/LocationSheet';
import { OrdersTab } from '../components/OrdersTab';
import { ShortfallsTab } from '../components/ShortfallsTab';
import { StockTab } from '../components/StockTab';

const SECTIONS = ['shortfalls', 'stock', 'orders'] as const;

export function StockScreen() {
  const { t } = useTranslation();
  const locationsQuery = useListLocationsQuery();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('shortfalls');
  const [{ locationId, eventIds }, setSelection] = useState<{ locationId?: string; eventIds?: string[] }>({});
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const locations = locationsQuery.currentData ?? [];
  const location = locations.find(({ id }) => id === locationId) ?? locations.find(({ isDefault }) => isDefault);
  const periodText = eventIds
    ? t('common.eventCount', { count: eventIds.length })
    : t('inventory.shortfalls.defaultPeriod');
  return (
    <Screen
      header={
        <Header
          title={t('inventory.title')}
          subtitle={section === 'shortfalls' ? periodText : undefined}
          actions={
            location && (
              <Button
                variant="headerSubtle"
                icon={MapPin}
                trailingIcon={ChevronDown}
                label={location.name}
                accessibilityLabel={t('inventory.location.choose', { name: location.name })}
                onPress={() => setIsLocationSheetOpen(true)}
              />
            )
          }
        >
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`inventory.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </Header>
      }
    >
      <QueryBoundary query={{ ...locationsQuery, currentData: location }} skeleton="rows">
        {({ id }) => (
          <>
            {section === 'shortfalls' && (
              <ShortfallsTab
                locationId={id}
                eventIds={eventIds}
                onChangeEventIds={(selectedIds) => setSelection({ locationId: id, eventIds: selectedIds })}
                onReviewOrders={() => setSection('orders')}
              />
            )}
            {section === 'stock' && <StockTab locationId={id} />}
            {section === 'orders' && <OrdersTab locationId={id} />}
            {isLocationSheetOpen && (
              <LocationSheet
                locations={locations}
                selectedId={id}
                onSelect={(selectedId) => setSelection({ locationId: selectedId })}
                onClose={() => setIsLocationSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
