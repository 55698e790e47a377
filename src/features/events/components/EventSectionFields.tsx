import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type PatchedEventChangesRequest, useListLocationsQuery } from '@/api';
import type { ApiForm } from '@/components';

export type EventSection =
  'title' | 'serviceAt' | 'venue' | 'headcount' | 'price' | 'dietaryNotes' | 'notes' | 'contact' | 'location';

export type EventValues = Required<PatchedEventChangesRequest>;

function LocationField({ form }: { form: ApiForm<EventValues> }) {
  const { t } = useTranslation();
  const { data: locations = [] } = useListLocationsQuery();
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <form.AppField name="locationId">
      {(field) => <field.ChipField label={t('events.help.location')} options={options} />}
    </form.AppField>
  );
}

export function EventSectionFields({
  form,
  section,
}: {
  form: ApiForm<EventValues>;
  section: EventSection;
}): ReactNode {
  const { t } = useTranslation();
  switch (section) {
    case 'title':
      return <form.AppField name="title">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>;
    case 'serviceAt':
      return (
        <>
          <form.AppField name="serviceDate">{(field) => <field.DateField label={t('common.date')} />}</form.AppField>
          <form.AppField name="serviceTime">
            {(field) => <field.TimeField label={t('common.serviceTime')} help={t('events.help.serviceAt')} />}
          </form.AppField>
        </>
      );
    case 'venue':
      return <form.AppField name="venue">{(field) => <field.TextField label={t('common.venue')} />}</form.AppField>;
    case 'location':
      return <LocationField form={form} />;
    case 'headcount':
      return (
        <form.AppField name="headcount">
          {(field) => <field.IntegerField label={t('common.guests')} help={t('events.help.sentDocuments')} />}
        </form.AppField>
      );
    case 'price':
      return (
        <form.AppField name="pricePerHead">
          {(field) => <field.MoneyField label={t('requests.form.price')} help={t('events.help.sentDocuments')} />}
        </form.AppField>
      );
    case 'dietaryNotes':
      return (
        <form.AppField name="dietaryNotes">
          {(field) => (
            <field.TextField label={t('events.edit.dietaryNotes')} help={t('events.help.dietaryNotes')} multiline />
          )}
        </form.AppField>
      );
    case 'notes':
      return (
        <form.AppField name="notes">
          {(field) => <field.TextField label={t('common.notes')} help={t('events.help.notes')} multiline />}
        </form.AppField>
      );
    case 'contact':
      return (
        <>
          <form.AppField name="contactName">
            {(field) => <field.TextField label={t('common.fullName')} />}
          </form.AppField>
          <form.AppField name="contactEmail">
            {(field) => <field.TextField label={t('common.email')} inputMode="email" />}
          </form.AppField>
          <form.AppField name="contactPhone">
            {(field) => <field.TextField label={t('common.phone')} inputMode="tel" />}
          </form.AppField>
        </>
      );
  }
}
