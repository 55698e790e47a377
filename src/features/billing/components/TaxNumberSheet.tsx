import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useUpdateBusinessMutation } from '@/api';
import { Button, FormSheet, Notice, useApiForm, useOverlays } from '@/components';
import { useAccount } from '@/state/hooks';

export function TaxNumberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const label = useAccount().business.registrationLabel;
  const [updateBusiness] = useUpdateBusinessMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { taxRegNo: '' },
    async onSubmit(patchedBusinessRequest) {
      const { isTaxRegNoUnusual } = await updateBusiness({ patchedBusinessRequest }).unwrap();
      onClose();
      if (isTaxRegNoUnusual) {
        showToast(t('billing.taxNumber.unusual'));
      }
    },
  });
  return (
    <FormSheet
      title={t('billing.taxNumber.title', { label })}
      message={t('billing.taxNumber.message')}
      submitLabel={t('billing.taxNumber.save')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label={t('billing.taxNumber.notNow')} variant="plain" onPress={onClose} />}
      onClose={onClose}
    >
      <Notice tone="warning" icon={CircleAlert} message={t('billing.taxNumber.notSent', { label })} />
      <form.AppField name="taxRegNo">
        {(field) => (
          <field.TextField
            label={label}
            help={t('billing.taxNumber.help')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
