import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useLocale } from '@/i18n';

/** Renders nothing when `dishNames` is empty. */
export function IncompleteCostNotice({ dishNames }: { dishNames: string[] }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  if (dishNames.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" icon={CircleAlert} message={t('profit.incomplete', { dishes: formatList(dishNames) })} />
  );
}
