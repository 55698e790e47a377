import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  type EventReference,
  type RunSheetItem,
  useCreateRunSheetItemMutation,
  useDeleteRunSheetItemMutation,
  useUpdateRunSheetItemMutation,
} from '@/api';
import {
  Button,
  FormSheet,
  pickChanges,
  useApiForm,
  useDestructiveConfirmations,
  useFormValue,
  useOverlays,
} from '@/components';
import { addMinutes, useLocale } from '@/i18n';

const DEFAULT_OFFSET_MIN = -30;

type RunSheetItemSheetProps = { event: EventReference; item?: RunSheetItem; onClose: () => void };
type ItemBody = Pick<RunSheetItem, 'title' | 'offsetMin'>;

function buildItemBody({ title, sign, offsetMin }: ItemBody & { sign: number }): ItemBody {
  return { title, offsetMin: sign * offsetMin };
}

export function RunSheetItemSheet({ event, item, onClose }: RunSheetItemSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const { showToast } = useOverlays();
  const { confirmRemoval } = useDestructiveConfirmations();
  const [createItem] = useCreateRunSheetItemMutation();
  const [updateItem] = useUpdateRunSheetItemMutation();
  const [deleteItem] = useDeleteRunSheetItemMutation();
  const initialOffset = item?.offsetMin ?? DEFAULT_OFFSET_MIN;
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { title: item?.title ?? '', sign: initialOffset < 0 ? -1 : 1, offsetMin: Math.abs(initialOffset) },
    async onSubmit(values, savedValues) {
      const body = buildItemBody(values);
      const changes = pickChanges(body, buildItemBody(savedValues));
      await (item
        ? updateItem({ id: item.id, patchedRunSheetItemRequest: changes }).unwrap()
        : createItem({ newRunSheetItemRequest: { ...body, eventId: event.id } }).unwrap());
      showToast(t('common.saved'));
      onClose();
    },
  });
  const startAt = useFormValue(form, ({ sign, offsetMin }) => addMinutes(event.serviceAt, sign * offsetMin || 0));
  const signOptions = [
    { value: -1, label: t('kitchen.beforeService') },
    { value: 1, label: t('kitchen.afterService') },
  ];

  async function removeItem({ id, title }: RunSheetItem): Promise<void> {
    if (await confirmRemoval(t('kitchen.removeStepTitle'), title)) {
      await deleteItem({ id }).unwrap();
      showToast(t('kitchen.stepRemoved'));
      onClose();
    }
  }

  return (
    <FormSheet
      title={item ? t('kitchen.editStep') : t('kitchen.addStep')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        item && <Button variant="danger" icon={Trash2} label={t('common.remove')} onPress={() => removeItem(item)} />
      }
    >
      <form.AppField name="title">
        {(field) => <field.TextField label={t('kitchen.stepTitle')} maxLength={200} />}
      </form.AppField>
      <form.AppField name="sign">
        {(field) => <field.ChipField label={t('kitchen.stepTiming')} options={signOptions} />}
      </form.AppField>
      <form.AppField name="offsetMin">
        {(field) => <field.IntegerField label={t('kitchen.minutes')} help={formatDateTime(startAt)} maxLength={4} />}
      </form.AppField>
    </FormSheet>
  );
}
