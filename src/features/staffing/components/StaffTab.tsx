import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEventRosterQuery } from '@/api';
import { Button, IconTile, ListCard, ListRow, StickyBar } from '@/components';
import { useAppNavigation } from '@/navigation';

import type { ShiftTarget } from '../hooks/useShiftForm';
import { RosterList } from './RosterList';
import { ShiftSheet } from './ShiftSheet';

export function StaffTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetEventRosterQuery({ id: eventId });
  const [sheetTarget, setSheetTarget] = useState<ShiftTarget | null>(null);
  const event = query.currentData?.event;
  const addShift = event && event.status !== 'cancelled' ? () => setSheetTarget({ event }) : undefined;
  return (
    <>
      <RosterList
        query={{ ...query, currentData: query.currentData?.shifts }}
        totals={query.currentData}
        onAdd={addShift}
        onEdit={(shift) => setSheetTarget({ shift })}
        header={
          <ListCard>
            <ListRow
              title={t('kitchen.runSheet')}
              subtitle={t('staffing.runSheetHint')}
              leading={<IconTile icon={ListOrdered} />}
              onPress={() => navigation.navigate('RunSheet', { eventId })}
            />
          </ListCard>
        }
      />
      {addShift && Boolean(query.currentData?.shifts.length) && (
        <StickyBar>
          <Button icon={Plus} label={t('staffing.addShift')} onPress={addShift} fill />
        </StickyBar>
      )}
      {sheetTarget && <ShiftSheet {...sheetTarget} onClose={() => setSheetTarget(null)} />}
    </>
  );
}
