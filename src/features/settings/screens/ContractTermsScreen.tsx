import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { type Business, useUpdateBusinessMutation } from '@/api';
import { Button, Notice, useFormValue } from '@/components';
import { useAppNavigation } from '@/navigation';

import { BusinessEditor, EditorBody } from '../components/BusinessEditor';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function ContractTermsScreen() {
  const { t } = useTranslation();
  return (
    <BusinessEditor title={t('settings.terms.title')}>
      {(business) => <ContractTermsForm business={business} />}
    </BusinessEditor>
  );
}

function ContractTermsForm({ business }: { business: Business }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const minHeight = useWindowDimensions().height / 2;
  const [updateBusiness] = useUpdateBusinessMutation();
  const { defaultContractTerms } = business;
  const { form, ...formState } = useSettingsForm({
    defaultValues: { contractTerms: business.contractTerms || defaultContractTerms },
    async saveChanges(changes) {
      // An empty value selects the default terms, which are translated for each client.
      const contractTerms = changes.contractTerms === defaultContractTerms ? '' : changes.contractTerms;
      await updateBusiness({ patchedBusinessRequest: { contractTerms } }).unwrap();
      navigation.goBack();
    },
  });
  const isDefault = useFormValue(form, (values) => values.contractTerms === defaultContractTerms);
  return (
    <EditorBody {...formState}>
      <Notice tone="info" icon={Info} message={t('settings.terms.help')} />
      <form.AppField name="contractTerms">
        {(field) => (
          <field.TextField
            label={t(isDefault ? 'settings.terms.standard' : 'settings.terms.custom')}
            multiline
            boxStyle={{ minHeight }}
          />
        )}
      </form.AppField>
      {!isDefault && (
        <Button
          variant="plain"
          icon={RotateCcw}
          label={t('settings.terms.restore')}
          onPress={() => form.setFieldValue('contractTerms', defaultContractTerms)}
        />
      )}
    </EditorBody>
  );
}
