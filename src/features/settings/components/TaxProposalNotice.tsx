import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Business, useGetTaxProposalQuery } from '@/api';
import { type ApiForm, Notice, RefreshErrorNotice } from '@/components';

/** Fills `form` with the usual settings of the business's country. They apply only once the user saves. */
export function TaxProposalNotice({ form }: { form: ApiForm<Business> }) {
  const { t } = useTranslation();
  const { data: proposal, error, refetch } = useGetTaxProposalQuery();

  useEffect(() => {
    if (!proposal) {
      return;
    }
    form.setFieldValue('taxLabel', proposal.taxLabel);
    form.setFieldValue('registrationLabel', proposal.registrationLabel);
    form.setFieldValue('reducedTaxRate', proposal.reducedTaxRate ?? '');
    form.setFieldValue('standardTaxRate', proposal.standardTaxRate ?? '');
    if (!form.getFieldValue('isCurrencyLocked')) {
      form.setFieldValue('currency', proposal.currency);
    }
  }, [form, proposal]);

  return proposal ? (
    <Notice tone="info" icon={Info} message={t('settings.tax.proposed')} />
  ) : (
    <RefreshErrorNotice error={error} onRetry={refetch} />
  );
}
