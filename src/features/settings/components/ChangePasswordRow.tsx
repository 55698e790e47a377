import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { useLocale } from '@/i18n';
import { useServerUrl } from '@/state/hooks';

export function ChangePasswordRow() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { openUrl } = useDeviceServices();
  const resetUrl = `${useServerUrl()}/password-reset?lang=${language}`;
  return <ActionRow label={t('settings.changePassword')} icon={KeyRound} onPress={() => openUrl(resetUrl)} />;
}
