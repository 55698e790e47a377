import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { type EventBriefing, useGetEventBriefingQuery } from '@/api';
import { Button, Card, Header, ListCard, ListRow, QueryView, Screen, SectionHeader, Text } from '@/components';
import { EventDocumentList } from '@/features/documents';
import { joinDetails, useLocale } from '@/i18n';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { DietaryAlertCard, isMatch } from '../components/DietaryAlertCard';
import { DishAllergens } from '../components/DishAllergens';
import { EventDetailsCard } from '../components/EventDetailsCard';
import { Timeline } from '../components/Timeline';
import { useKitchenFormats } from '../hooks/useKitchenFormats';
import { useSharePdf } from '../hooks/useSharePdf';

function DietarySection({ briefing: { alerts, event, noteCount } }: { briefing: EventBriefing }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMatrix = () => navigation.navigate('EventAllergens', { eventId: event.id });
  return (
    <>
      <SectionHeader
        title={t('kitchen.dietaryAlerts')}
        action={<Button variant="plain" label={t('kitchen.allergenMatrix')} onPress={openMatrix} />}
      />
      {noteCount === 0 && <Text color="textSecondary">{t('kitchen.noNotes')}</Text>}
      <DietaryAlertCard alerts={alerts.filter(isMatch)} />
      <DietaryAlertCard alerts={alerts.filter((alert) => !isMatch(alert))} />
      {noteCount > alerts.length && (
        <Button variant="secondary" label={t('kitchen.allNotes', { notes: noteCount })} onPress={openMatrix} />
      )}
    </>
  );
}

function MenuSection({ briefing }: { briefing: EventBriefing }) {
  const { t } = useTranslation();
  const { formatMealChoices } = useKitchenFormats();
  return (
    <>
      <SectionHeader title={t('kitchen.menu')} detail={briefing.packageName} />
      <ListCard>
        {briefing.dishes.map((dish) => (
          <ListRow
            key={dish.recipeId}
            overline={dish.courseName}
            title={dish.name}
            subtitle={formatMealChoices(dish)}
            trailing={<Text variant="bodyStrong">{t('common.portionCount', { count: dish.portions })}</Text>}
          >
            <DishAllergens dish={dish} matchedAllergens={briefing.matchedAllergens} />
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}

export function CrewEventScreen({ route }: ScreenProps<'CrewEvent'>) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useLocale();
  const { shareBeo, shareRunSheet } = useSharePdf();
  const { eventId } = route.params;
  const query = useGetEventBriefingQuery({ id: eventId });
  const { event, headcount } = query.currentData ?? {};
  const subtitle =
    event && joinDetails(formatRelativeDay(event.serviceAt), t('common.guestCount', { count: headcount }));
  return (
    <Screen header={<Header title={event?.title ?? t('staffing.event')} subtitle={subtitle} />}>
      <QueryView query={query}>
        {(briefing) => (
          <>
            <EventDetailsCard briefing={briefing} />
            <DietarySection briefing={briefing} />
            {briefing.dishes.length > 0 && <MenuSection briefing={briefing} />}
            <SectionHeader
              title={t('kitchen.runSheet')}
              action={<Button variant="plain" label={t('kitchen.sharePdf')} onPress={() => shareRunSheet(eventId)} />}
            />
            <Card>
              <Timeline briefing={briefing} />
            </Card>
            <Button variant="secondary" icon={FileText} label={t('kitchen.beo')} onPress={() => shareBeo(eventId)} />
            <EventDocumentList eventId={eventId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
