import { useTranslation } from 'react-i18next';

import { type Location, useCreateLocationMutation, useDeleteLocationMutation, useUpdateLocationMutation } from '@/api';
import { Button, FormSheet, useApiForm, useDestructiveConfirmations, useOverlays } from '@/components';

/** Edits `location`, or creates one without it. */
export function LocationFormSheet({ location, onClose }: { location?: Location; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { confirmDeletion } = useDestructiveConfirmations();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const [deleteLocation] = useDeleteLocationMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { name: location?.name ?? '', address: location?.address ?? '', isDefault: false },
    async onSubmit(locationRequest) {
      const request = location
        ? updateLocation({ id: location.id, locationRequest })
        : createLocation({ locationRequest });
      await request.unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });

  async function removeLocation({ id, name }: Location): Promise<void> {
    if (await confirmDeletion(t('inventory.deleteTitle', { name }))) {
      await deleteLocation({ id }).unwrap();
      onClose();
    }
  }

  return (
    <FormSheet
      title={location?.name ?? t('inventory.location.add')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        location?.isDefault === false && (
          <Button label={t('common.delete')} variant="danger" onPress={() => removeLocation(location)} />
        )
      }
    >
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
      <form.AppField name="address">
        {(field) => (
          <field.TextField label={t('settings.address.title')} help={t('inventory.location.addressHelp')} multiline />
        )}
      </form.AppField>
      {!location?.isDefault && (
        <form.AppField name="isDefault">
          {(field) => <field.SwitchField label={t('inventory.location.default')} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
