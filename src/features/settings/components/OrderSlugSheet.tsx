import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useGetOrderLinkQuery, useUpdateBusinessMutation } from '@/api';
import { FormSheet, Notice, useFormValue } from '@/components';

import { useSettingsForm } from '../hooks/useSettingsForm';

export function OrderSlugSheet({ orderSlug, onClose }: { orderSlug: string; onClose: () => void }) {
  const { t } = useTranslation();
  const urlPrefix = useGetOrderLinkQuery().data?.url.replace(/[^/]+$/, '') ?? '';
  const [updateBusiness] = useUpdateBusinessMutation();
  const { form, submit, hasUnsavedChanges } = useSettingsForm({
    defaultValues: { orderSlug },
    async saveChanges(patchedBusinessRequest) {
      await updateBusiness({ patchedBusinessRequest }).unwrap();
      onClose();
    },
  });
  const enteredSlug = useFormValue(form, (values) => values.orderSlug);
  return (
    <FormSheet
      title={t('settings.orderLink.title')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="orderSlug">
        {(field) => (
          <field.TextField
            label={t('settings.orderLink.slug')}
            help={urlPrefix + enteredSlug}
            icon={Link}
            inputMode="url"
          />
        )}
      </form.AppField>
      <Notice tone="warning" icon={TriangleAlert} message={t('settings.orderLink.warning')} />
    </FormSheet>
  );
}
