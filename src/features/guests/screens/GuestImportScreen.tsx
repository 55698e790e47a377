import { useTranslation } from 'react-i18next';

import { useParseGuestTextMutation } from '@/api';
import {
  Button,
  Header,
  Screen,
  StickyBar,
  useApiForm,
  useConfirmDiscard,
  useDiscardGuard,
  useOverlays,
} from '@/components';
import type { ScreenProps } from '@/navigation';

import { ImportReviewList } from '../components/ImportReviewList';
import { ImportSourceForm } from '../components/ImportSourceForm';
import { useGuestImport } from '../hooks/useGuestImport';

export function GuestImportScreen({ route, navigation }: ScreenProps<'GuestImport'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const confirmDiscard = useConfirmDiscard();
  const guestImport = useGuestImport(eventId);
  const [parseGuestText] = useParseGuestTextMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { text: '' },
    async onSubmit(guestTextRequest) {
      guestImport.startReview(await parseGuestText({ id: eventId, guestTextRequest }).unwrap());
    },
  });
  const count = guestImport.rows.length;
  const hasErrors = guestImport.rows.some((row) => row.error !== '');
  useDiscardGuard((hasUnsavedChanges || count > 0) && !guestImport.isSaving);

  async function importRows(): Promise<void> {
    await guestImport.saveRows();
    showToast(t('guests.import.imported', { count }));
    navigation.goBack();
  }

  async function restartImport(): Promise<void> {
    if (await confirmDiscard()) {
      guestImport.cancelReview();
    }
  }

  if (count === 0) {
    return (
      <Screen
        header={<Header isPlain title={t('guests.import.title')} />}
        footer={
          <StickyBar note={t('guests.import.note')}>
            <Button fill label={t('common.continue')} onPress={submit} />
          </StickyBar>
        }
      >
        <ImportSourceForm eventId={eventId} form={form} onFileParsed={guestImport.startReview} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          isPlain
          title={t('guests.import.reviewTitle')}
          subtitle={t(hasErrors ? 'guests.import.fixErrors' : 'guests.import.reviewHelp')}
        />
      }
      footer={
        <StickyBar>
          <Button
            variant="outline"
            label={t('guests.import.restart')}
            isDisabled={guestImport.isSaving}
            onPress={restartImport}
            fill
          />
          <Button fill label={t('guests.import.submit', { count })} isDisabled={hasErrors} onPress={importRows} />
        </StickyBar>
      }
    >
      <ImportReviewList eventId={eventId} guestImport={guestImport} />
    </Screen>
  );
}
