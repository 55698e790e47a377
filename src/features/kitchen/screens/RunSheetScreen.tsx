import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RunSheetItem, useAddRunSheetStarterItemsMutation, useGetEventBriefingQuery } from '@/api';
import {
  Button,
  Card,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
  SectionHeader,
  StickyBar,
  Text,
} from '@/components';
import { useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';

import { DietarySummary } from '../components/DietarySummary';
import { RunSheetItemSheet } from '../components/RunSheetItemSheet';
import { Timeline } from '../components/Timeline';
import { useSharePdf } from '../hooks/useSharePdf';

export function RunSheetScreen({ route }: ScreenProps<'RunSheet'>) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { shareRunSheet } = useSharePdf();
  const { eventId } = route.params;
  const query = useGetEventBriefingQuery({ id: eventId });
  const [addStarterItems] = useAddRunSheetStarterItemsMutation();
  const [sheetTarget, setSheetTarget] = useState<{ item?: RunSheetItem } | null>(null);
  const event = query.currentData?.event;
  const hasItems = Boolean(query.currentData?.runSheetItems.length);
  const addStep = { icon: Plus, label: t('kitchen.addStep'), onPress: () => setSheetTarget({}) };
  const shareButton = (
    <IconButton
      variant="headerSubtle"
      icon={Printer}
      label={t('kitchen.sharePdf')}
      onPress={() => shareRunSheet(eventId)}
    />
  );
  return (
    <Screen
      header={<Header title={t('kitchen.runSheet')} subtitle={event?.title} actions={hasItems && shareButton} />}
      footer={
        hasItems && (
          <StickyBar>
            <Button {...addStep} fill />
          </StickyBar>
        )
      }
    >
      <QueryView query={query} skeleton="rows">
        {(briefing) =>
          hasItems ? (
            <>
              <SectionHeader
                title={formatDate(briefing.event.serviceAt, 'long')}
                detail={t('common.guestCount', { count: briefing.headcount })}
              />
              <Card gap="sm">
                <Timeline briefing={briefing} onEdit={(item) => setSheetTarget({ item })} />
                <DietarySummary briefing={briefing} />
              </Card>
              <Text variant="bodySmall" color="textSecondary" isCentered>
                {t('kitchen.runSheetMessage')}
              </Text>
            </>
          ) : (
            <EmptyState
              icon={ListOrdered}
              title={t('kitchen.runSheetEmptyTitle')}
              message={t('kitchen.runSheetMessage')}
              action={{ label: t('kitchen.addStarterSteps'), onPress: () => addStarterItems({ id: eventId }).unwrap() }}
            >
              <Button {...addStep} variant="plain" />
            </EmptyState>
          )
        }
      </QueryView>
      {sheetTarget && event && (
        <RunSheetItemSheet {...sheetTarget} event={event} onClose={() => setSheetTarget(null)} />
      )}
    </Screen>
  );
}
