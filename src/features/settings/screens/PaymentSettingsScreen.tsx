import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import {
  type BankDetails,
  type Business,
  useGetBankDetailsQuery,
  useUpdateBankDetailsMutation,
  useUpdateBusinessMutation,
} from '@/api';
import { FieldRow, FormCard, Notice, QueryBoundary } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { BusinessEditor, EditorBody } from '../components/BusinessEditor';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const isOwner = useAccount().role === 'owner';
  const bankDetailsQuery = useGetBankDetailsQuery(undefined, { skip: !isOwner });
  return (
    <BusinessEditor title={t('settings.payments.title')}>
      {(business) =>
        isOwner ? (
          <QueryBoundary query={bankDetailsQuery} skeleton="form">
            {(bankDetails) => <PaymentForm business={business} bankDetails={bankDetails} />}
          </QueryBoundary>
        ) : (
          <PaymentForm business={business} />
        )
      }
    </BusinessEditor>
  );
}

function PaymentForm({ business, bankDetails }: { business: Business; bankDetails?: BankDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateBusiness] = useUpdateBusinessMutation();
  const [updateBankDetails] = useUpdateBankDetailsMutation();
  const { form, ...formState } = useSettingsForm({
    defaultValues: {
      depositPercent: business.depositPercent,
      paymentTermDays: business.paymentTermDays,
      ...bankDetails,
    },
    async saveChanges({ depositPercent, paymentTermDays, ...bankChanges }) {
      if (bankDetails) {
        await updateBankDetails({ patchedBankDetailsRequest: bankChanges }).unwrap();
      }
      await updateBusiness({ patchedBusinessRequest: { depositPercent, paymentTermDays } }).unwrap();
      navigation.goBack();
    },
  });
  return (
    <EditorBody {...formState}>
      <FormCard title={t('settings.payments.terms')} icon={CalendarClock}>
        <FieldRow>
          <form.AppField name="depositPercent">
            {(field) => (
              <field.DecimalField
                label={t('settings.payments.deposit')}
                help={t('settings.payments.depositHelp')}
                suffix="%"
                fill
              />
            )}
          </form.AppField>
          <form.AppField name="paymentTermDays">
            {(field) => (
              <field.IntegerField
                label={t('settings.payments.termDays')}
                help={t('settings.payments.termDaysHelp')}
                fill
              />
            )}
          </form.AppField>
        </FieldRow>
      </FormCard>
      <FormCard title={t('settings.payments.methods')} icon={Landmark}>
        {bankDetails ? (
          <>
            <form.AppField name="bankAccountName">
              {(field) => <field.TextField label={t('settings.payments.accountName')} autoCapitalize="words" />}
            </form.AppField>
            <form.AppField name="bankAccountNumber">
              {(field) => (
                <field.TextField
                  label={t('settings.payments.accountNumber')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              )}
            </form.AppField>
            <form.AppField name="bankCode">
              {(field) => (
                <field.TextField
                  label={t('settings.payments.bankCode')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              )}
            </form.AppField>
            <form.AppField name="paymentLinkUrl">
              {(field) => (
                <field.TextField
                  label={t('settings.payments.link')}
                  help={t('settings.payments.linkHelp')}
                  inputMode="url"
                />
              )}
            </form.AppField>
          </>
        ) : (
          <Notice tone="neutral" icon={Lock} message={t('settings.payments.ownerOnly')} />
        )}
      </FormCard>
    </EditorBody>
  );
}
