import { useTranslation } from 'react-i18next';

import { type Lead, type LeadRequest, useCreateLeadMutation, useUpdateLeadMutation } from '@/api';
import { FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';

import { useStageOptions } from '../hooks/useStageOptions';
import { ContactFields } from './ContactFields';

const NEW_LEAD: Required<LeadRequest> = {
  name: '',
  contactName: '',
  email: '',
  phone: '',
  stage: 'new',
  value: '',
  notes: '',
};

export function LeadFormSheet({ lead, onClose }: { lead?: Lead; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [createLead] = useCreateLeadMutation();
  const [updateLead] = useUpdateLeadMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm<Required<LeadRequest>>({
    defaultValues: lead ?? NEW_LEAD,
    async onSubmit(values, savedValues) {
      const body = { ...values, value: values.value || '0' };
      await (
        lead
          ? updateLead({ id: lead.id, patchedLeadRequest: pickChanges(body, savedValues) })
          : createLead({ leadRequest: body })
      ).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const stageOptions = useStageOptions();
  return (
    <FormSheet
      title={t(lead ? 'crm.editLead' : 'crm.addLead')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t('common.name')} help={t('crm.leadNameHelp')} />}
      </form.AppField>
      <form.AppField name="value">{(field) => <field.MoneyField label={t('crm.expectedValue')} />}</form.AppField>
      <form.AppField name="stage">
        {(field) => <field.ChipField label={t('crm.stage')} options={stageOptions} />}
      </form.AppField>
      <ContactFields form={form} />
      <form.AppField name="notes">{(field) => <field.TextField label={t('common.notes')} multiline />}</form.AppField>
    </FormSheet>
  );
}
