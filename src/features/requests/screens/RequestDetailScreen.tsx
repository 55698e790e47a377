import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { type QuoteRequestDetail, useGetQuoteRequestQuery } from '@/api';
import { Button, Header, QueryView, Screen, StatusBadge, StickyBar } from '@/components';
import { useLocale } from '@/i18n';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { AnswersCard } from '../components/AnswersCard';
import { DecisionBar } from '../components/DecisionBar';
import { DietaryCard } from '../components/DietaryCard';
import { DraftProfitCard } from '../components/DraftProfitCard';
import { NoteCard } from '../components/NoteCard';
import { OrderSkeleton } from '../components/OrderSkeleton';
import { ScheduleWarnings } from '../components/ScheduleWarnings';

function RequestHeader({ request: { number, status, createdAt } }: { request: QuoteRequestDetail }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, getToday, toLocalDate } = useLocale();
  const subtitle =
    toLocalDate(createdAt) === getToday()
      ? t('requests.receivedToday', { time: formatTime(createdAt) })
      : t('requests.received', { time: formatDateTime(createdAt) });
  return (
    <Header
      title={t('requests.title', { number })}
      subtitle={subtitle}
      actions={<StatusBadge status={`request.${status}`} />}
    />
  );
}

function ApprovedBar({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <StickyBar>
      <Button
        label={t('requests.form.bookAgain')}
        variant="secondary"
        onPress={() => navigate('RequestEditor', { eventId })}
        fill
      />
      <Button label={t('requests.detail.openEvent')} fill onPress={() => navigate('EventDetail', { eventId })} />
    </StickyBar>
  );
}

function RequestCards({ request }: { request: QuoteRequestDetail }) {
  const { t } = useTranslation();
  const { status, review } = request;
  return (
    <>
      {status === 'pending' && <ScheduleWarnings serviceAt={request.serviceAt} sameDayEvents={review.sameDayEvents} />}
      {status === 'declined' && (
        <NoteCard title={t('requests.detail.declineReason')} icon={CircleX} note={request.declineReason} />
      )}
      <AnswersCard request={request} />
      {request.dietary !== '' && <DietaryCard note={request.dietary} review={review} />}
      {status !== 'approved' && <DraftProfitCard request={request} />}
    </>
  );
}

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const requestQuery = useGetQuoteRequestQuery({ id: route.params.requestId });
  const request = requestQuery.currentData;
  return (
    <Screen header={request ? <RequestHeader request={request} /> : <Header title={t('tabs.Requests')} />}>
      <QueryView query={requestQuery} skeleton={<OrderSkeleton />}>
        {(loadedRequest) => <RequestCards request={loadedRequest} />}
      </QueryView>
      {request?.status === 'pending' && <DecisionBar request={request} />}
      {request?.eventId && <ApprovedBar eventId={request.eventId} />}
    </Screen>
  );
}
