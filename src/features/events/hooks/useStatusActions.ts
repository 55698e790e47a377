import { useTranslation } from 'react-i18next';

import { type EventDetail, useCompleteEventMutation, useConfirmEventMutation } from '@/api';
import { useOverlays } from '@/components';
import { useLocale } from '@/i18n';

/** A status never moves backwards, so each action asks first. */
export function useStatusActions({ id, serviceAt, incompleteDishNames }: EventDetail) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const { confirm, showToast } = useOverlays();
  const [sendConfirmation] = useConfirmEventMutation();
  const [sendCompletion] = useCompleteEventMutation();

  async function confirmEvent(): Promise<void> {
    const confirmation = { title: t('events.confirm.title'), message: t('events.confirm.message') };
    if (await confirm({ ...confirmation, confirmLabel: t('events.confirm.submit') })) {
      await sendConfirmation({ id }).unwrap();
      showToast(t('events.activity.status.confirmed'));
    }
  }

  async function completeEvent(): Promise<void> {
    const paragraphs = [
      Date.parse(serviceAt) > Date.now() && t('events.complete.notYetServed'),
      t('events.complete.message'),
      incompleteDishNames.length > 0 && t('profit.incomplete', { dishes: formatList(incompleteDishNames) }),
    ];
    const confirmation = { title: t('events.complete.title'), message: paragraphs.filter(Boolean).join('\n\n') };
    if (await confirm({ ...confirmation, confirmLabel: t('events.steps.complete.action') })) {
      await sendCompletion({ id }).unwrap();
      showToast(t('events.activity.status.completed'));
    }
  }

  return { confirmEvent, completeEvent };
}
