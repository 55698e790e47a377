import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery } from '@/api';
import { Button, Notice } from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

/** Links to the settings that invoices and payment requests print, which sign-up does not ask for. */
export function MissingSettingsNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = useAccount().role === 'owner';
  const business = useGetBusinessQuery().data;

  function renderNotice(message: string, routeName: 'BusinessProfile' | 'PaymentSettings') {
    const addButton = (
      <Button
        variant="plain"
        label={t('common.add')}
        accessibilityLabel={joinDetails(t('common.add'), message)}
        onPress={() => navigation.navigate(routeName)}
      />
    );
    return <Notice tone="warning" icon={CircleAlert} message={message} action={addButton} />;
  }

  return (
    <>
      {business?.addressLine1 === '' && renderNotice(t('settings.address.missing'), 'BusinessProfile')}
      {business?.hasPaymentMethod === false &&
        (isOwner ? (
          renderNotice(t('settings.payments.missing'), 'PaymentSettings')
        ) : (
          <Notice tone="warning" icon={CircleAlert} message={t('settings.payments.askOwner')} />
        ))}
    </>
  );
}
