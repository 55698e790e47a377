import { skipToken } from '@reduxjs/toolkit/query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PackageCheck from 'lucide-react-native/icons/package-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type Shortfall,
  useAllPagesQuery,
  useBuildPurchaseOrdersMutation,
  useGetPurchaseOrderQuery,
  useGetShortfallsQuery,
} from '@/api';
import { Button, QueryList, SectionHeader, useOverlays } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { DraftOrders } from './DraftOrders';
import { EventSelectionSheet } from './EventSelectionSheet';
import { ShortfallActionBar } from './ShortfallActionBar';
import { ShortfallRow } from './ShortfallRow';
import { ShortfallSheet } from './ShortfallSheet';
import { UnconvertedLines } from './UnconvertedLines';

type ShortfallsTabProps = {
  locationId: string;
  /** Undefined selects the server's default events. */
  eventIds: string[] | undefined;
  onChangeEventIds: (eventIds: string[] | undefined) => void;
  onReviewOrders: () => void;
};

export function ShortfallsTab({ locationId, eventIds, onChangeEventIds, onReviewOrders }: ShortfallsTabProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { showToast } = useOverlays();
  const reportQuery = useGetShortfallsQuery({ id: locationId, eventIds });
  const draftsQuery = useAllPagesQuery('listPurchaseOrders', { locationId, status: 'draft' });
  const drafts = draftsQuery.currentData ?? [];
  const onlyDraftId = drafts.length === 1 && drafts[0]?.id;
  const onlyDraftQuery = useGetPurchaseOrderQuery(onlyDraftId ? { id: onlyDraftId } : skipToken);
  const [buildOrders] = useBuildPurchaseOrdersMutation();
  const [isSelectingEvents, setIsSelectingEvents] = useState(false);
  const [openShortfall, setOpenShortfall] = useState<Shortfall | null>(null);
  const report = reportQuery.currentData;
  const events = report?.events ?? [];
  const onlyEvent = events.length === 1 ? events[0] : undefined;
  const selectionLabel = onlyEvent
    ? joinDetails(onlyEvent.title, formatDate(onlyEvent.serviceAt))
    : t('common.eventCount', { count: events.length });

  const selectAction = { label: t('inventory.shortfalls.chooseEvents'), onPress: () => setIsSelectingEvents(true) };
  const buildAction = {
    label: drafts.length > 0 ? t('inventory.shortfalls.rebuild') : t('inventory.shortfalls.build'),
    async onPress() {
      await buildOrders({ id: locationId, eventSelectionRequest: { eventIds } }).unwrap();
      showToast(t('inventory.shortfalls.built'));
    },
  };
  const emptyState =
    events.length === 0
      ? {
          icon: CalendarDays,
          title: t('inventory.shortfalls.noEvents'),
          message: t('inventory.shortfalls.selectionHelp'),
        }
      : {
          icon: PackageCheck,
          title: t('inventory.shortfalls.emptyTitle'),
          message: t('inventory.shortfalls.emptyMessage'),
        };
  const lineCount = report ? report.items.length + report.unconvertedLines.length : 0;

  return (
    <>
      <QueryList
        query={{
          ...reportQuery,
          currentData: report?.items,
          error: reportQuery.error ?? draftsQuery.error ?? onlyDraftQuery.error,
          refetch: () =>
            Promise.all([reportQuery.refetch(), draftsQuery.refetch(), onlyDraftId && onlyDraftQuery.refetch()]),
        }}
        variant="rows"
        header={
          report &&
          lineCount > 0 && (
            <View style={styles.heading}>
              <SectionHeader
                title={t('inventory.shortfalls.itemCount', { count: report.items.length })}
                action={<Button {...selectAction} label={selectionLabel} icon={CalendarDays} variant="plain" />}
              />
            </View>
          )
        }
        renderItem={(shortfall) => <ShortfallRow shortfall={shortfall} onPress={() => setOpenShortfall(shortfall)} />}
        emptyState={lineCount > 0 ? <></> : { ...emptyState, action: { ...selectAction, variant: 'secondary' } }}
        footer={
          report && (
            <>
              <UnconvertedLines report={report} />
              {drafts.length > 0 && <DraftOrders drafts={drafts} onlyDraft={onlyDraftQuery.currentData} />}
              {drafts.length > 0 && report.isCoveredByDrafts && (
                <Button {...buildAction} icon={RefreshCw} variant="plain" />
              )}
            </>
          )
        }
      />
      {report && (
        <ShortfallActionBar
          draftCount={drafts.length}
          onlyDraft={onlyDraftQuery.currentData}
          isCoveredByDrafts={report.isCoveredByDrafts}
          buildAction={buildAction}
          onReviewOrders={onReviewOrders}
        />
      )}
      {openShortfall && (
        <ShortfallSheet shortfall={openShortfall} events={events} onClose={() => setOpenShortfall(null)} />
      )}
      {isSelectingEvents && (
        <EventSelectionSheet
          locationId={locationId}
          initialIds={events.map(({ id }) => id)}
          onChange={onChangeEventIds}
          onClose={() => setIsSelectingEvents(false)}
        />
      )}
    </>
  );
}

// The button's touch target overlaps the list's spacing, so this heading is as tall as one without a button.
const styles = StyleSheet.create({ heading: { marginBottom: -spacing.sm } });
