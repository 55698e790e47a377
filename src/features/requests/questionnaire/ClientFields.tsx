import { useTranslation } from 'react-i18next';

import { useListPastClientNamesQuery } from '@/api';
import { type ApiForm, Chip, FieldFrame, Row, useField } from '@/components';
import { LANGUAGE_OPTIONS } from '@/i18n';

import type { Answers } from './answers';

const MAX_SUGGESTIONS = 6;

/** Suggests the booker's past clients that match what they have typed. */
function PastClientChips() {
  const { t } = useTranslation();
  const { value, setValue } = useField<string>();
  const { data: names = [] } = useListPastClientNamesQuery();
  const search = names.includes(value) ? '' : value.trim().toLowerCase();
  const suggestions = names.filter((name) => name.toLowerCase().includes(search)).slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('requests.form.pastClients')}>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('requests.form.pastClients')}>
        {suggestions.map((name) => (
          <Chip key={name} label={name} isSelected={name === value} onPress={() => setValue(name)} />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** A booker is the contact of their own requests, so they are not asked for one. */
export function ClientFields({ form, isBooker }: { form: ApiForm<Answers>; isBooker: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <form.AppField name="endClient">
        {(field) => (
          <>
            <field.TextField label={t('requests.form.endClient')} autoCapitalize="words" />
            {isBooker && <PastClientChips />}
          </>
        )}
      </form.AppField>
      <form.AppField name="venue">{(field) => <field.TextField label={t('common.venue')} />}</form.AppField>
      {!isBooker && (
        <>
          <form.AppField name="contactName">
            {(field) => <field.TextField label={t('requests.form.contactName')} autoCapitalize="words" />}
          </form.AppField>
          <form.AppField name="contactEmail">
            {(field) => (
              <field.TextField label={t('common.email')} help={t('requests.form.emailHelp')} inputMode="email" />
            )}
          </form.AppField>
          <form.AppField name="contactPhone">
            {(field) => <field.TextField label={t('common.phone')} inputMode="tel" />}
          </form.AppField>
        </>
      )}
      <form.AppField name="language">
        {(field) => <field.SelectField label={t('requests.form.language')} options={LANGUAGE_OPTIONS} />}
      </form.AppField>
    </>
  );
}
